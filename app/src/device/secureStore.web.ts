const key = 'patient-protocol:session';

/** Null means that nothing is stored. Blocked storage throws. */
export async function readSecret(): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeSecret(value: string): Promise<void> {
  localStorage.setItem(key, value);
}

export async function clearSecret(): Promise<void> {
  localStorage.removeItem(key);
}
