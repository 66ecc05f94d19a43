import type { DeviceFiles } from './createLocalMediaStore';

const contentOf = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const browserFiles: DeviceFiles = {
  sizeOf: async ({ uri }) => (await contentOf(uri)).size,
  async send({ uri }, { url, headers, onProgress }) {
    const content = await contentOf(uri);
    // fetch can't report an upload's progress.
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    await new Promise((onload, onerror) =>
      Object.assign(request, { onload, onerror, onabort: onerror }).send(content),
    );
    return request.status;
  },
};
