import type { components } from './openapi';

export type ApiSchemas = components['schemas'];

export type Bus = ApiSchemas['Bus'];
export type Counts = ApiSchemas['Counts'];
export type Profile = ApiSchemas['Profile'];
export type Role = ApiSchemas['Role'];
export type Scan = ApiSchemas['Scan'];
export type ScanAction = ApiSchemas['ScanAction'];
export type Trip = ApiSchemas['Trip'];
