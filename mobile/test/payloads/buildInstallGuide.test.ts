import {
  payloadTypeSchema,
  platformSchema,
  type AssignedPolicy,
  type Payload,
} from '@tabard/contract';
import { buildInstallGuide } from '../../src/payloads/buildInstallGuide';
import { buildAssignedPolicy, buildPayload } from '../support/builders';

function getGuideText(
  overrides: Partial<Payload>,
  policies: AssignedPolicy[] = [],
) {
  const { steps, note } = buildInstallGuide(buildPayload(overrides), policies);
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

it('has no full-trust step for an intermediate CA', () => {
  const text = getGuideText({
    platform: 'ios',
    type: 'ca_certificate',
    is_intermediate_ca: true,
  });

  expect(text).not.toContain('full trust');
});

describe.each(platformSchema.options)('on %s', platform => {
  it.each([
    ['wifi', 'login', 'your own user name'],
    ['vpn', 'certificate_password', 'certificate password'],
    ['mail', 'login', 'e-mail address and its password'],
    ['mail', 'oauth', 'sign in on your company’s page'],
  ])('announces that %s asks for %s', (type, prompt, expectedText) => {
    expect(getGuideText({ platform, type, prompts: [prompt] })).toContain(
      expectedText,
    );
  });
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
