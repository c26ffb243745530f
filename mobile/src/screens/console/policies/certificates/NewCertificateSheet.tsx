import {
  MAX_CERTIFICATE_FILE_BYTES,
  newCertificateSchema,
  type Certificate,
  type CertificateUpload,
  type NewCertificate,
} from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { SegmentedControl } from '../../../../components/inputs/SegmentedControl';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { useServices } from '../../../../context/ServicesContext';
import { useToast } from '../../../../context/ToastContext';
import { FieldFrame } from '../../../../forms/FieldFrame';
import type { FormProps } from '../../../../forms/FieldProps';
import { FormSheet } from '../../../../forms/FormSheet';
import { PasswordField } from '../../../../forms/PasswordField';
import { TextField } from '../../../../forms/TextField';
import { useFormSubmit } from '../../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../../forms/useSchemaForm';
import { useUploadCertificates } from '../../../../queries/certificates';
import { formatCount } from '../../../../utils/formatNumber';
import { getErrorMessage } from '../../../../utils/getErrorMessage';

const PKCS12_FILE_NAME_PATTERN = /\.(p12|pfx)$/i;

const SOURCE_OPTIONS = [
  { value: 'file', label: 'From a file' },
  { value: 'text', label: 'Paste text' },
] as const;

type Source = (typeof SOURCE_OPTIONS)[number]['value'];

interface CertificateValues {
  name: string;
  /** The file's content or the pasted text. It has the request's field name, so that the server's errors appear beside it. */
  content_base64: string;
  password: string;
}

interface NewCertificateSheetProps {
  /** Receives every certificate of the file, also one that had been added before. */
  onAdded?: (certificates: Certificate[]) => void;
  onClose: () => void;
}

function encodeBase64(text: string): string {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

function buildFormSchema(
  source: Source,
): z.ZodType<NewCertificate, CertificateValues> {
  return z
    .object({
      name: z.string().trim(),
      content_base64: z
        .string()
        .trim()
        .min(1, source === 'file' ? 'Choose a file' : 'Paste the certificate'),
      password: z.string(),
    })
    .transform(({ name, content_base64, password }): NewCertificate => ({
      name: name || undefined,
      content_base64:
        source === 'file' ? content_base64 : encodeBase64(content_base64),
      password: password || undefined,
    }))
    .pipe(newCertificateSchema);
}

function describeUpload({ certificates }: CertificateUpload): string {
  const newCount = certificates.filter(({ is_new }) => is_new).length;
  return newCount > 0
    ? `${formatCount(newCount, 'certificate')} added`
    : `Already added as ${certificates.map(({ name }) => name).join(', ')}`;
}

export function NewCertificateSheet({
  onAdded,
  onClose,
}: NewCertificateSheetProps): ReactNode {
  const { showToast } = useToast();
  const uploadCertificates = useUploadCertificates();
  const [source, setSource] = useState<Source>('file');
  const form = useSchemaForm(buildFormSchema(source), {
    name: '',
    content_base64: '',
    password: '',
  });

  async function addCertificates(file: NewCertificate): Promise<Certificate[]> {
    const upload = await uploadCertificates(file);
    showToast({ message: describeUpload(upload), tone: 'success' });
    return upload.certificates;
  }

  const submitForm = useFormSubmit(form, addCertificates, certificates => {
    onClose();
    onAdded?.(certificates);
  });

  function changeSource(nextSource: Source): void {
    form.resetField('content_base64');
    form.resetField('password');
    setSource(nextSource);
  }

  return (
    <FormSheet
      form={form}
      title="New certificate"
      submitLabel="Add certificate"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <SegmentedControl
        options={SOURCE_OPTIONS}
        value={source}
        onChange={changeSource}
      />
      {source === 'file' ? (
        <FileFields form={form} />
      ) : (
        <TextField
          form={form}
          name="content_base64"
          label="PEM text"
          hint="With its BEGIN and END lines."
          placeholder="-----BEGIN CERTIFICATE-----"
          multiline
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <TextField
        form={form}
        name="name"
        label="Name (optional)"
        placeholder="From the certificate"
        hint="Employees see this name."
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}

function FileFields({
  form,
}: FormProps<CertificateValues, NewCertificate>): ReactNode {
  const { filePicker } = useServices();
  const { control } = form;
  const content = useController({ control, name: 'content_base64' });
  const password = useController({ control, name: 'password' });
  const [fileName, setFileName] = useState<string>();
  // The server recognizes a PKCS#12 file with another extension, and asks for its password.
  const needsPassword =
    PKCS12_FILE_NAME_PATTERN.test(fileName ?? '') ||
    password.fieldState.invalid ||
    password.fieldState.isDirty;

  async function chooseFile(): Promise<void> {
    try {
      const file = await filePicker.pickFile(MAX_CERTIFICATE_FILE_BYTES);
      if (file) {
        setFileName(file.name);
        form.clearErrors();
        content.field.onChange(file.contentBase64);
      }
    } catch (error) {
      form.setError('content_base64', { message: getErrorMessage(error) });
    }
  }

  return (
    <>
      <FieldFrame
        label="Certificate file"
        hint="PEM, DER, a chain (.p7b) or an identity (.p12, .pfx)."
        errorMessage={content.fieldState.error?.message}
      >
        <RowGroup>
          <ListRow
            icon={fileName ? 'document-text-outline' : 'folder-open-outline'}
            title={fileName ?? 'Choose file'}
            onPress={chooseFile}
          />
        </RowGroup>
      </FieldFrame>
      {needsPassword && (
        <PasswordField
          form={form}
          name="password"
          label="File password"
          hint="It is not stored. Employees need it to install the identity, so pass it on yourself."
          autoComplete="off"
        />
      )}
    </>
  );
}
