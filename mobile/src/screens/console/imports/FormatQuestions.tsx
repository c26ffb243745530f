import type { DateOrder, DecimalSeparator, ImportFile } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Card } from '../../../components/cards/Card';
import { ChoiceChips } from '../../../components/inputs/ChoiceChips';
import type { Option } from '../../../components/inputs/Option';
import type { PreviewedFile } from './PreviewedFile';

const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
  { value: 'day_first', label: '1 February' },
  { value: 'month_first', label: 'January 2' },
];

const DECIMAL_SEPARATOR_OPTIONS: Option<DecimalSeparator>[] = [
  { value: 'point', label: 'A point, as in 1,234.5' },
  { value: 'comma', label: 'A comma, as in 1.234,5' },
];

interface FormatQuestionsProps extends Pick<PreviewedFile, 'file' | 'preview'> {
  onChange: (file: ImportFile) => void;
}

/** Asks what the file itself does not settle. An answered question stays, so that it can be corrected. */
export function FormatQuestions({
  file,
  preview,
  onChange,
}: FormatQuestionsProps): ReactNode {
  const { missing_options } = preview;
  return (
    <>
      {(file.date_order !== undefined ||
        missing_options.includes('date_order')) && (
        <Card
          icon="calendar-outline"
          title="Which day is 01/02 in this file?"
          subtitle="Its dates can be read both ways."
        >
          <ChoiceChips
            label="Date order"
            options={DATE_ORDER_OPTIONS}
            value={file.date_order}
            onChange={date_order => onChange({ ...file, date_order })}
          />
        </Card>
      )}
      {(file.decimal_separator !== undefined ||
        missing_options.includes('decimal_separator')) && (
        <Card
          icon="calculator-outline"
          title="What marks decimals in this file?"
          subtitle="Its amounts can be read both ways."
        >
          <ChoiceChips
            label="Decimal separator"
            options={DECIMAL_SEPARATOR_OPTIONS}
            value={file.decimal_separator}
            onChange={decimal_separator =>
              onChange({ ...file, decimal_separator })
            }
          />
        </Card>
      )}
    </>
  );
}
