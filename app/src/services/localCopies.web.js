export const eraseLocalCopy = (uri) => URL.revokeObjectURL(uri);
