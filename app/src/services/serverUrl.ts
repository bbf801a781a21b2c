import { API_URL } from '@env';

export const serverUrl = (API_URL ?? 'http://localhost:4000').replace(/\/+$/, '');
