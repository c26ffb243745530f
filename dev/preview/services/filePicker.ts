import {
  assertFileSize,
  type FilePicker,
} from '@tabard/mobile/src/services/FilePicker';

function showFileChooser(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function readAsBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export const filePicker: FilePicker = {
  async pickFile(maxBytes) {
    const file = await showFileChooser();
    if (file === null) {
      return null;
    }
    assertFileSize(file.name, file.size, maxBytes);
    return {
      name: file.name,
      sizeBytes: file.size,
      contentBase64: await readAsBase64(file),
    };
  },
};
