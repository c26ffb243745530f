import type { AssignedPolicy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { formatDate } from '../../utils/formatTime';
import { Section } from '../cards/Section';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { ValueRow } from '../rows/ValueRow';
import { AppText } from '../text/AppText';
import {
  listEffectiveRequirements,
  listRequirements,
} from './policyRequirements';

const SOURCE_LABELS: Record<AssignedPolicy['source'], string> = {
  device: 'Assigned to this tablet',
  group: "For this tablet's group",
  all_devices: 'For all company tablets',
};

function describeSource({ source, assigned_at }: AssignedPolicy): string {
  return `${SOURCE_LABELS[source] ?? 'Assigned'} since ${formatDate(assigned_at)}`;
}

interface AssignedPoliciesProps {
  policies: AssignedPolicy[];
  /** Says why the device has `policy`. */
  getSubtitle?: (policy: AssignedPolicy) => string;
  onPolicyPress?: (policyId: string) => void;
}

export function AssignedPolicies({
  policies,
  getSubtitle = describeSource,
  onPolicyPress,
}: AssignedPoliciesProps): ReactNode {
  const effectiveRequirements = listEffectiveRequirements(policies);
  return (
    <>
      <Section title="Assigned policies">
        {policies.length === 0 && (
          <RowGroup>
            <ListRow
              icon="shield-outline"
              title="No policy assigned"
              subtitle="Nothing is required of this tablet yet."
            />
          </RowGroup>
        )}
        {policies.map(policy => (
          <RowGroup key={policy.id}>
            <ListRow
              icon="shield-checkmark-outline"
              title={policy.name}
              subtitle={getSubtitle(policy)}
              isEmphasized
              onPress={onPolicyPress && (() => onPolicyPress(policy.id))}
            />
            {listRequirements(policy).map(({ label, value }) => (
              <ValueRow key={label} label={label} value={value} />
            ))}
          </RowGroup>
        ))}
      </Section>
      {policies.length > 1 && effectiveRequirements.length > 0 && (
        <RowGroup
          title="In effect"
          footnote="Where policies differ, the strictest value applies."
        >
          {effectiveRequirements.map(({ label, value, policyName }) => (
            <ValueRow key={label} label={label} value={value}>
              <AppText variant="caption" color="muted">
                From {policyName}
              </AppText>
            </ValueRow>
          ))}
        </RowGroup>
      )}
    </>
  );
}
