import type { ApiClient, ApiSchemas } from './client';

export type ExportJob = ApiSchemas['ExportJob'];

export function startExportJob(api: ApiClient): Promise<ExportJob> {
  return api.post('/export');
}

export function fetchExportJob(api: ApiClient, id: string): Promise<ExportJob> {
  return api.get('/export/{id}', { path: { id } });
}
