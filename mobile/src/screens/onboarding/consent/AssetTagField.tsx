import { parseEnrollmentLink } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { ModalLayer } from '../../../components/overlays/ModalHost';
import { useServices } from '../../../context/ServicesContext';
import { TextField } from '../../../forms/TextField';
import type { Form } from '../../../forms/useSchemaForm';
import type { ScannerFailure } from '../../../services/CodeScanner';
import { ScannerView } from '../scanner/ScannerView';
import { SCANNER_FAILURE_MESSAGES } from '../useCodeParams';

type AssetTagValues = { asset_tag: string };

interface AssetTagFieldProps {
  form: Form<AssetTagValues, AssetTagValues>;
}

function AssetTagScanner({
  form,
  onClose,
}: AssetTagFieldProps & { onClose: () => void }): ReactNode {
  const { haptics } = useServices();
  const [refusal, setRefusal] = useState<string | null>(null);

  function handleScannedText(text: string): void {
    if (parseEnrollmentLink(text)) {
      setRefusal('That is the enrollment code. Scan the label on the tablet.');
      return;
    }
    haptics.triggerFeedback('success');
    form.setValue('asset_tag', text, { shouldValidate: true });
    onClose();
  }

  function handleFailure(failure: ScannerFailure): void {
    form.setError('asset_tag', { message: SCANNER_FAILURE_MESSAGES[failure] });
    onClose();
  }

  return (
    <ModalLayer onRequestClose={onClose}>
      <ScannerView
        acceptsBarcodes
        title="Point the camera at the asset tag"
        hint="If the label is on this tablet's back, close the camera and type it."
        refusal={refusal}
        onCodeScanned={handleScannedText}
        onUnavailable={handleFailure}
        onClose={onClose}
      />
    </ModalLayer>
  );
}

export function AssetTagField({ form }: AssetTagFieldProps): ReactNode {
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <TextField
        form={form}
        name="asset_tag"
        label="Asset tag (optional)"
        hint="From your company's label on the tablet or its box."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        accessory={
          <IconButton
            icon="barcode-outline"
            label="Scan asset tag"
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isScanning && (
        <AssetTagScanner form={form} onClose={() => setIsScanning(false)} />
      )}
    </>
  );
}
