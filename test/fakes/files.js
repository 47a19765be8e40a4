/** A fileService. The picker returns the text given to `selectFile`, and cancels before that. */
export function createFakeFiles() {
  let selectedFile = null;

  const fake = {
    sharedFile: null,
    pickFile: async () => selectedFile,
    async shareJsonFile(fileName, text) {
      fake.sharedFile = { fileName, text };
    },
    async deleteSharedFiles() {
      fake.sharedFile = null;
    },
    selectFile(text, sizeBytes = Buffer.byteLength(text)) {
      selectedFile = { sizeBytes, readText: jest.fn(async () => text) };
      return selectedFile;
    },
  };
  return fake;
}
