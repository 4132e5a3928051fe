/** The name of the AsyncStorage database. */
export const DATABASE_NAME = 'patient-protocol';
