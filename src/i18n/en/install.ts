export const install = {
  appName: 'Florula',
  tagline: 'Learn over 800 plants of Switzerland and Germany for your field-botany certificate.',
  offlineNote: 'One download, then it all works offline.',
  opening: 'Checking content',
  download: 'Download {{size}}',
  pause: 'Pause',
  resume: 'Resume',
  byteProgress: '{{done}} of {{total}}',
  fileProgress: '{{done, number}} of {{total, number}} files',
  timeLeft: {
    seconds: 'Less than a minute left',
    minutes: 'About {{value}} min left',
    hours: 'About {{value}} h left',
  },
  activity: {
    connecting: 'Connecting',
    install: 'Downloading plants',
    update: 'Downloading update',
    repair: 'Repairing content',
    paused: 'Paused',
    verifying: 'Checking files',
  },
  status: {
    install: {
      title: 'Pictures and portraits',
      message: 'Wi-Fi is best for this download. Keep Florula open while it runs.',
    },
    update: {
      title: 'Update available',
      message: 'Only what has changed is downloaded. You can keep learning meanwhile.',
    },
    repair: {
      title: 'The content needs repair',
      message: 'Some files are missing or damaged. Your progress, lists and notes are safe.',
    },
    idle: {
      title: 'Ready for the field',
      message: 'All pictures and portraits are on this phone and work offline.',
    },
    verified: { title: 'All files are intact', message: 'Nothing had to be repaired.' },
    repaired: {
      title: 'Content repaired',
      message: 'The missing and damaged files have been replaced.',
    },
    staged: {
      title: 'The update is ready',
      message: 'It takes effect the next time Florula starts, or right away if you like.',
    },
  },
  failures: {
    unreachable: {
      title: 'No connection',
      message: 'Check your connection and try again. Files already downloaded are kept.',
    },
    stalled: {
      title: 'The download has stalled',
      message: 'Nothing arrived for 30 seconds. Files already downloaded are kept.',
    },
    refused: {
      title: 'The server is not available',
      message: 'Try again in a few minutes. Files already downloaded are kept.',
    },
    invalidResponse: {
      title: 'The download did not arrive intact',
      message: 'If this Wi-Fi asks you to sign in, do that first or use another network.',
    },
    invalidPack: {
      title: 'This content cannot be used',
      message: 'Update the app, or try again later.',
    },
    appOutdated: {
      title: 'Please update the app',
      message: 'The latest content needs a newer version of Florula.',
    },
    storageFull: {
      title: 'Not enough storage: about {{size}} needed.',
      message: 'Free up that much and {{reserve}} to spare, then try again.',
    },
    unexpected: {
      title: 'The content could not be saved',
      message: 'Your progress, lists and notes are safe. Please try again.',
    },
  },
  notice: {
    update: 'New content is available ({{size}}).',
    repair: 'Some pictures are missing or damaged.',
    staged: 'The content update is ready.',
    view: 'View',
  },
  row: { update: 'Update available', repair: 'Needs repair', staged: 'Update ready' },
  storage: {
    title: 'Content and storage',
    titleShort: 'Content',
    section: 'On this phone',
    used: 'Storage used',
    free: 'Free storage',
    species: 'Species',
    files: 'Files',
    version: 'Content version',
    check: 'Check content',
    checkNote:
      '“Check content” reads every file and downloads damaged ones again. Updates and repairs never change your progress, lists or notes.',
    applyUpdate: 'Use it now',
  },
};
