import {
  newCertificateSchema,
  type Certificate,
  type NewCertificate,
} from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { createCertificate } from '../../../../api/certificates';
import { Banner } from '../../../../components/status/Banner';
import { useApi } from '../../../../context/SessionContext';
import { useToast } from '../../../../context/ToastContext';
import { FormSheet } from '../../../../forms/FormSheet';
import { TextField } from '../../../../forms/TextField';
import { useFormSubmit } from '../../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../../forms/useSchemaForm';

function encodeBase64(text: string): string {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

// The PEM text is held under the request's field name, so that the server's errors appear beside it.
const certificateFormSchema = newCertificateSchema.extend({
  content_base64: z
    .string()
    .trim()
    .transform(encodeBase64)
    .pipe(newCertificateSchema.shape.content_base64),
});

interface NewCertificateSheetProps {
  onCreated?: (certificate: Certificate) => void;
  onClose: () => void;
}

export function NewCertificateSheet({
  onCreated,
  onClose,
}: NewCertificateSheetProps): ReactNode {
  const api = useApi();
  const { showToast } = useToast();
  const form = useSchemaForm(certificateFormSchema, {
    name: '',
    content_base64: '',
  });
  const creation = useMutation({
    mutationFn: (input: NewCertificate) => createCertificate(api, input),
    onSuccess(certificate) {
      showToast({ message: 'Certificate added', tone: 'success' });
      onCreated?.(certificate);
      onClose();
    },
  });
  const submitForm = useFormSubmit(form, creation.mutateAsync);
  return (
    <FormSheet
      form={form}
      title="New certificate"
      submitLabel="Add certificate"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label="Certificate name"
        hint="Employees see this name."
        nextField="content_base64"
      />
      <TextField
        form={form}
        name="content_base64"
        label="PEM text"
        hint="Paste one certificate, with its BEGIN and END lines."
        placeholder="-----BEGIN CERTIFICATE-----"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Banner
        tone="info"
        title="Have a PKCS#12 (.p12, .pfx) or DER file?"
        message={
          'Add it on the server, and it appears here:\nnpm run cli -- add-certificate FILE --organisation ORGANISATION --name NAME'
        }
      />
    </FormSheet>
  );
}
