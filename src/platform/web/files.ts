import type { Files } from '../types';

export const browserFiles: Files = {
  async shareCsv(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickCsv: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.tsv,.txt,text/csv';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                appendToForm: (form, fieldName) => form.append(fieldName, file),
              }
            : null,
        );
      };
      input.click();
    }),
};
