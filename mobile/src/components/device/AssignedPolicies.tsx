import type { AssignedPolicy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { formatDate } from '../../utils/formatTime';
import { CardColumns } from '../cards/CardColumns';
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

function countRows(policies: AssignedPolicy[]): number {
  return policies.length + policies.flatMap(listRequirements).length;
}

/** The index that gives two columns the closest row counts, when `trailingRowCount` rows end the second. */
function findSplitIndex(
  policies: AssignedPolicy[],
  trailingRowCount: number,
): number {
  const targetRowCount = (countRows(policies) + trailingRowCount) / 2;
  const deviations = policies.map((_policy, index) =>
    Math.abs(countRows(policies.slice(0, index)) - targetRowCount),
  );
  return deviations.indexOf(Math.min(...deviations));
}

interface AssignedPoliciesProps {
  policies: AssignedPolicy[];
  /** Says why the device has `policy`. */
  getSubtitle?: (policy: AssignedPolicy) => string;
  onPolicyPress?: (policyId: string) => void;
  /** Divides the policies between two columns in a wide window. */
  hasColumns?: boolean;
}

export function AssignedPolicies({
  policies,
  getSubtitle = describeSource,
  onPolicyPress,
  hasColumns,
}: AssignedPoliciesProps): ReactNode {
  const effectiveRequirements =
    policies.length > 1 ? listEffectiveRequirements(policies) : [];
  const policyGroups = policies.map(policy => (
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
  ));
  const effectiveGroup = effectiveRequirements.length > 0 && (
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
  );

  if (hasColumns) {
    // An effective requirement has two lines.
    const splitIndex = findSplitIndex(
      policies,
      2 * effectiveRequirements.length,
    );
    return (
      <Section title="Assigned policies">
        <CardColumns
          left={policyGroups.slice(0, splitIndex)}
          right={
            <>
              {policyGroups.slice(splitIndex)}
              {effectiveGroup}
            </>
          }
        />
      </Section>
    );
  }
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
        {policyGroups}
      </Section>
      {effectiveGroup}
    </>
  );
}
