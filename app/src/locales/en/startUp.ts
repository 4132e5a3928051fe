export const startUp = {
  opening: 'Opening…',
  unreadable: 'Your records could not be opened',
  unreadableHint: 'Nothing was erased. Try again, and restart the device if this keeps happening.',
  openElsewhere: 'Already open in another tab',
  openElsewhereHint: 'Carry on there, or close that tab and this one will open by itself.',
  newerFormat: 'This app needs an update',
  newerFormatHint: 'Your records were stored by a newer version. Update the app to open them.',
} as const;
