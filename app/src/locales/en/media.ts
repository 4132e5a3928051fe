export const media = {
  camera: 'Camera',
  photo: {
    label: 'Photo (optional)',
    described: 'Photo of this meal',
    capture: 'Take a photo',
    pick: 'Choose a photo',
    shutter: 'Take it now',
    remove: 'Remove photo',
    attached: 'Photo',
    uploadFailed: 'Photo upload failed',
    cameraDenied: 'The camera is not allowed. You can choose a photo instead, or allow the camera in your settings.',
    libraryDenied:
      'Your photo library is not allowed. You can save the meal without a photo, or allow it in your settings.',
    cameraFailed: 'The camera did not work. Close any other app that uses it and try again, or choose a photo.',
    unreadable: 'That photo could not be read. Please try another.',
  },
  video: {
    label: 'Video',
    hint: 'Up to 3 minutes',
    capture: 'Record a video',
    pick: 'Choose a video',
    shutter: 'Start recording',
    stop: 'Stop recording',
    recording: 'Recording: {{elapsed}} of {{most}}',
    remove: 'Use a different video',
    discard: {
      title: 'Discard this video?',
      message: 'If you recorded it here, it cannot be brought back.',
      confirm: 'Discard video',
      cancel: 'Keep it',
    },
    uploadFailed: 'Upload failed',
    missing: 'Video has not arrived',
    missingHint:
      'Open the app on the device that made it, and go online. If that device was signed out or had no space, the video is lost. You can add one here.',
    cameraDenied:
      'Recording needs the camera and the microphone. You can choose a video instead, or allow both in your settings.',
    libraryDenied: 'Your videos could not be opened. You can record one instead.',
    cameraFailed: 'The camera did not work. Close any other app that uses it and try again, or choose a video.',
    unreadable: 'That video could not be read. Please try another.',
    tooLong: 'That video is longer than 3 minutes. Please choose a shorter one.',
    tooLarge: 'That video is larger than 1 GB. Please choose a smaller one.',
  },
  upload: {
    waiting: 'Waiting to upload',
    uploading: 'Uploading {{percent}} %',
    uploaded: 'Uploaded',
    failedHint: 'It is safe on this device. Check your connection, then tap Retry.',
    refusedHint:
      'The clinic cannot take this type or size of file. It is still on this device. Please use a different one.',
    fullHint:
      'Your storage at the clinic is full. Delete some older videos, then tap Retry. This file is safe on this device.',
    retry: 'Retry',
  },
} as const;
