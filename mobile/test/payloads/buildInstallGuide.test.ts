import {
  payloadTypeSchema,
  platformSchema,
  type AssignedPolicy,
  type Payload,
} from '@tabard/contract';
import { buildInstallGuide } from '../../src/payloads/buildInstallGuide';
import {
  buildActionItem,
  buildAssignedPolicy,
  buildPayload,
} from '../support/builders';

function getGuideText(
  overrides: Partial<Payload>,
  policies: AssignedPolicy[] = [],
) {
  const item = buildActionItem({ payload: buildPayload(overrides) });
  const { steps, note } = buildInstallGuide(item, policies);
  return [...steps.map(step => step.text), note].join('\n');
}

it.each(payloadTypeSchema.options)(
  'states the one-profile and 8-minute limits for %s on iPadOS',
  type => {
    expect(getGuideText({ platform: 'ios', type })).toMatch(
      /Only one downloaded profile.*8 minutes/,
    );
  },
);

it('has the full-trust step only for a CA certificate on iPadOS', () => {
  const typesWithStep = payloadTypeSchema.options.filter(type =>
    getGuideText({ platform: 'ios', type }).includes('full trust'),
  );

  expect(typesWithStep).toEqual(['ca_certificate']);
});

it.each(platformSchema.options)(
  'states the longest required passcode length on %s',
  platform => {
    const policies = [12, 6].map(length =>
      buildAssignedPolicy({
        passcode_required: true,
        min_passcode_len: length,
      }),
    );

    const text = getGuideText({ platform, type: 'passcode' }, policies);

    expect(text).toContain('at least 12 characters');
  },
);
