import {
  auditKindSchema,
  type AuditKind,
  type MemberReference,
} from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../../components/inputs/Chip';
import { ChipRow } from '../../../components/inputs/ChipRow';
import type { Option } from '../../../components/inputs/Option';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { useToday } from '../../../hooks/useToday';
import { AUDIT_KINDS } from './auditKinds';
import { listRangePresets, type DateRange } from './dateRanges';
import { DateRangeSheet } from './DateRangeSheet';
import { PersonSheet } from './PersonSheet';

interface FilterChoices {
  person: MemberReference | null;
  kind: AuditKind | null;
  range: DateRange | null;
}

export const NO_CHOICES: FilterChoices = {
  person: null,
  kind: null,
  range: null,
};

const KIND_OPTIONS: Option<AuditKind | null>[] = [
  { value: null, label: 'Any kind' },
  ...auditKindSchema.options.map(value => ({
    value,
    label: AUDIT_KINDS[value].label,
  })),
];

const ANY_DATE_LABEL = 'Any date';
const CUSTOM_RANGE_LABEL = 'Choose dates';

type SheetName = 'person' | 'kind' | 'date' | 'customRange';

interface ActivityFiltersProps {
  choices: FilterChoices;
  onChange: (choices: FilterChoices) => void;
}

/** One chip for each filter, and the sheets that they open. */
export function ActivityFilters({
  choices,
  onChange,
}: ActivityFiltersProps): ReactNode {
  const { person, kind, range } = choices;
  const presets = listRangePresets(useToday());
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const dateLabels = [
    ANY_DATE_LABEL,
    ...presets.map(preset => preset.label),
    CUSTOM_RANGE_LABEL,
  ];
  const chips = [
    { name: 'person', title: 'Person', choiceLabel: person?.display_name },
    {
      name: 'kind',
      title: 'Kind',
      choiceLabel: kind && AUDIT_KINDS[kind].label,
    },
    { name: 'date', title: 'Date', choiceLabel: range?.label },
  ] as const;

  function closeSheet(): void {
    setSheetName(null);
  }

  function selectDateOption(label: string): void {
    if (label === CUSTOM_RANGE_LABEL) {
      setSheetName('customRange');
    } else {
      onChange({
        ...choices,
        range: presets.find(preset => preset.label === label) ?? null,
      });
    }
  }

  return (
    <>
      <ChipRow>
        {chips.map(({ name, title, choiceLabel }) => (
          <Chip
            key={name}
            label={choiceLabel ?? title}
            isSelected={Boolean(choiceLabel)}
            trailingIcon="chevron-down"
            onPress={() => setSheetName(name)}
          />
        ))}
      </ChipRow>
      {sheetName === 'person' && (
        <PersonSheet
          person={person}
          onSelect={nextPerson => onChange({ ...choices, person: nextPerson })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'kind' && (
        <OptionSheet
          title="Kind"
          options={KIND_OPTIONS}
          value={kind}
          onSelect={nextKind => onChange({ ...choices, kind: nextKind })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'date' && (
        <OptionSheet
          title="Date"
          options={dateLabels.map(label => ({ label, value: label }))}
          value={
            range?.to ? CUSTOM_RANGE_LABEL : (range?.label ?? ANY_DATE_LABEL)
          }
          onSelect={selectDateOption}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'customRange' && (
        <DateRangeSheet
          range={range}
          onSelect={nextRange => onChange({ ...choices, range: nextRange })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
