export const serverUrl: string = '';

export const serverFetch: typeof fetch = (input, init) => fetch(input, init);
