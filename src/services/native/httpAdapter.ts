import axios from 'axios';

export const httpAdapter = axios.getAdapter('xhr');
