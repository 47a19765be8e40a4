let sharedFileUrl = null;

function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ sizeBytes: file.size, readText: () => file.text() });
    });
    input.click();
  });
}

async function deleteSharedFiles() {
  URL.revokeObjectURL(sharedFileUrl);
}

/** A download replaces the share sheet. */
async function shareJsonFile(fileName, text) {
  await deleteSharedFiles();
  sharedFileUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: sharedFileUrl, download: fileName }).click();
}

export const browserFiles = { pickFile, shareJsonFile, deleteSharedFiles };
