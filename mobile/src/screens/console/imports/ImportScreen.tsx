import type { ImportResult } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../routing/routes';
import { FileStep } from './FileStep';
import type { PreviewedFile } from './PreviewedFile';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';

/** Each step owns its requests, so a failed request's Retry ends with its step. */
export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const [kind, setKind] = useState(route.params.kind);
  const [previewedFile, setPreviewedFile] = useState<PreviewedFile | null>(
    null,
  );
  const [result, setResult] = useState<ImportResult | null>(null);

  if (result) {
    return <ResultStep result={result} />;
  }
  if (previewedFile) {
    return (
      <PreviewStep
        {...previewedFile}
        onFileChange={setPreviewedFile}
        onImported={setResult}
      />
    );
  }
  return (
    <FileStep
      kind={kind}
      onKindChange={setKind}
      onPreviewed={setPreviewedFile}
    />
  );
}
