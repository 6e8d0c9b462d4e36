export function buildImageRequest(jpeg: Buffer, referenceTime?: string) {
  return { imageBase64: jpeg.toString('base64'), mime: 'image/jpeg', referenceTime };
}

export function postExtract(url: string, body: object, signal?: AbortSignal): Promise<Response> {
  return fetch(`${url}/extract`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
    signal,
  });
}
