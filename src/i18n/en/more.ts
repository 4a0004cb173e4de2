export const more = {
  sections: {
    learning: 'Learning',
    names: 'Plant names',
    display: 'Display',
    data: 'Your data',
    information: 'Florula',
  },
  ownLists: 'Own lists',
  glossary: 'Glossary',
  contentStorage: 'Content and storage',
  nameLanguage: 'Common names',
  nameLanguages: { de: 'German', en: 'English' },
  region: 'Region',
  regions: { ch: 'Switzerland', de: 'Germany' },
  defaultSort: 'Default sort',
  sorts: { scientific: 'Scientific name', common: 'Common name' },
  interfaceLanguage: 'App language',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  unsentCount_one: '{{count}} not sent',
  unsentCount_other: '{{count}} not sent',
  reset: {
    row: 'Reset trainer progress',
    title: 'Reset your progress?',
    message:
      'Boxes, answers and mock exams are deleted for good. Your lists, notes and exam dates stay.',
    confirm: 'Reset progress',
    done: 'Your trainer progress has been reset.',
  },
  reminder: {
    title: 'Reminder',
    off: 'Off',
    switch: 'Daily reminder',
    time: 'Time',
    explanation:
      'A few minutes every day do more than one long session a week. Florula reminds you once a day, even offline.',
    blockedTitle: 'Notifications are not allowed',
    blockedMessage: 'Allow them in your phone’s settings, then switch the reminder on.',
    openSettings: 'Open settings',
    scheduleFailed: 'The reminder could not be updated. Please try again.',
    notificationTitle: 'Time for your plants',
    notificationBody: 'A short session today keeps the names fresh.',
  },
  backup: {
    title: 'Backup',
    introduction:
      'Save your progress, lists, notes and settings as one file, and keep it somewhere other than this phone.',
    onThisPhone: 'On this phone',
    records: {
      species: 'Species in training',
      answers: 'Answers',
      mockExams: 'Mock exams',
      lists: 'Own lists',
      notes: 'Notes',
    },
    export: 'Save backup',
    restoreTitle: 'Restore',
    restoreIntroduction: 'You will see what the backup holds before anything is replaced.',
    pick: 'Choose backup file',
    previewTitle: 'Restore this backup?',
    previewDate: 'Saved on {{date}}',
    currentCount: 'now {{value}}',
    previewWarning:
      'It replaces the progress, lists, notes and settings on this phone. This cannot be undone.',
    confirm: 'Replace with backup',
    restored: 'Your backup has been restored.',
    progress: {
      export: 'Preparing your backup…',
      check: 'Checking the file…',
      restore: 'Restoring your backup…',
    },
    exportFailed: 'The backup was not saved',
    restoreFailed: 'Not restored. Nothing has changed.',
    errors: {
      empty: 'The file is empty. If it is in a cloud drive, download it first.',
      tooLarge: 'The file is larger than {{maxMegabytes}} MB, which is too large for a backup.',
      notBackup:
        'This is not a Florula backup. Look for a file whose name starts with “florula-backup”.',
      damaged: 'The backup is incomplete or damaged. Copy it again, or choose another one.',
      newerVersion: 'The backup comes from a newer version of Florula. Update the app first.',
      storageFull: 'Your phone’s storage is full. Free up some space and try again.',
      unknown: 'The file could not be read or written. Please try again.',
    },
  },
  credits: {
    title: 'Image credits',
    imageCount_one: '{{count, number}} image',
    imageCount_other: '{{count, number}} images',
    drawings: 'Drawings',
    drawingsNote:
      'The schematic drawings are Florula’s own. A program draws them from each species’ description.',
    library: 'Photos and plates',
    libraryNote:
      'Thank you to everyone who shared these images. They were resized, and some were cropped. Tap one to open its source.',
    licenses: 'Creative Commons licences',
    unknownAuthor: 'Author not stated',
  },
  sources: {
    title: 'Data sources',
    warningTitle: 'Never eat a plant on this app’s word',
    warningMessage:
      'Do not use one as a remedy either. A species without a warning can still be poisonous.',
    sections: {
      lists: {
        title: 'Species lists',
        entries: {
          swiss: {
            name: 'Levels 1 to 3',
            description:
              'The 2021 certification list of the Swiss Botanical Society and Info Flora, taken from a third party’s transcription (github.com/marco-barandun/determina). Compare it with the current official list before your exam.',
          },
          german: {
            name: 'Bronze and Silver are approximate',
            description:
              'These are not the official BANU lists. They are an estimate: Germany’s commonest species by the 2018 Red List and by grid frequency, adjusted by an AI model. Your exam may ask for other species.',
          },
        },
      },
      texts: {
        title: 'Texts and images',
        entries: {
          portraits: {
            name: 'Not yet checked by a botanist',
            description:
              'Portraits, characteristics, look-alike notes and the glossary were written by an AI model and can contain mistakes. If you find one, use “Report an error” in the portrait.',
          },
          images: {
            name: 'Photos and plates',
            description:
              'Most come from Wikimedia Commons, iNaturalist, Tela Botanica and historic floras. Species and credits are as their sources state them. An AI model selected and ordered them.',
          },
        },
      },
      data: {
        title: 'Public data',
        entries: {
          names: {
            name: 'Names and synonyms',
            description:
              'Info Flora Checklist 2017; FloraWeb (Bundesamt für Naturschutz); Naturblick (Museum für Naturkunde Berlin); Botanical Society of Britain and Ireland; TAXREF.',
          },
          status: {
            name: 'Red Lists and origin',
            description: 'Info Flora (2019); Bundesamt für Naturschutz (2018).',
          },
          reference: {
            name: 'Reference values',
            description:
              'Baseflor (Ph. Julve, ODbL); FloraVeg.EU (Lososová et al. 2023); EIVE 1.0 (Dengler et al. 2023, CC BY 4.0); TPPT database of toxic plants (Agroscope).',
          },
        },
      },
      design: {
        title: 'Fonts and icons',
        entries: {
          fonts: {
            name: 'Inter and Source Serif 4',
            description:
              '© The Inter Project Authors and The Source Serif 4 Project Authors. SIL Open Font License 1.1.',
          },
          icons: { name: 'Ionicons', description: '© Ionic. MIT License.' },
        },
      },
    },
  },
  about: {
    title: 'About',
    version: 'Version {{appVersion}} · Content {{contentVersion}}',
    summary:
      'Learn {{speciesCount}} plants of Switzerland and Germany for your field-botany certificate.',
    points: {
      field: {
        title: 'Go outside, too',
        text: 'Florula complements field excursions and does not replace them. Scent, touch and habitat can only be learned from the living plant.',
      },
      privacy: {
        title: 'No account, no tracking',
        text: 'Your progress, lists and notes are stored on your phone. Florula goes online only for its content and to send your feedback.',
      },
      independence: {
        title: 'An independent study aid',
        text: 'Florula is not an official app of the Swiss Botanical Society, Info Flora or BANU.',
      },
    },
  },
};
