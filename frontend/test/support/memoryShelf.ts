export function memoryShelf() {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    has: async (id, size) => files.has(`${id}:${size}`),
    save: async (id, size, jpeg) => void files.set(`${id}:${size}`, jpeg),
    filePart: async (id, size) => new Blob([files.get(`${id}:${size}`)], { type: 'image/jpeg' }),
    remove: async (id, size) => void files.delete(`${id}:${size}`),
  };
}
