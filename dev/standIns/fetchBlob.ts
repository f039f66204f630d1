export async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (response.status !== 200) throw new Error(`Download failed with status ${response.status}`);
  return response.blob();
}
