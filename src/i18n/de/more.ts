import type { more as english } from '../en/more';

export const more: typeof english = {
  sections: {
    learning: 'Lernen',
    names: 'Pflanzennamen',
    display: 'Anzeige',
    data: 'Deine Daten',
    information: 'Florula',
  },
  ownLists: 'Eigene Listen',
  glossary: 'Glossar',
  contentStorage: 'Inhalte und Speicher',
  nameLanguage: 'Trivialnamen',
  nameLanguages: { de: 'Deutsch', en: 'Englisch' },
  region: 'Region',
  regions: { ch: 'Schweiz', de: 'Deutschland' },
  defaultSort: 'Sortierung',
  sorts: { scientific: 'Botanischer Name', common: 'Trivialname' },
  interfaceLanguage: 'App-Sprache',
  theme: 'Design',
  themes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  unsentCount_one: '{{count}} nicht gesendet',
  unsentCount_other: '{{count}} nicht gesendet',
  reset: {
    row: 'Fortschritt zurücksetzen',
    title: 'Fortschritt zurücksetzen?',
    message:
      'Fächer, Antworten und Probeprüfungen werden endgültig gelöscht. Listen, Notizen und Prüfungstermine bleiben.',
    confirm: 'Zurücksetzen',
    done: 'Dein Lernfortschritt wurde zurückgesetzt.',
  },
  reminder: {
    title: 'Erinnerung',
    off: 'Aus',
    switch: 'Täglich erinnern',
    time: 'Uhrzeit',
    explanation:
      'Ein paar Minuten am Tag bringen mehr als eine lange Runde pro Woche. Florula erinnert dich einmal am Tag, auch offline.',
    blockedTitle: 'Mitteilungen sind nicht erlaubt',
    blockedMessage:
      'Erlaube sie in den Einstellungen des Telefons und schalte dann die Erinnerung ein.',
    openSettings: 'Einstellungen',
    scheduleFailed: 'Die Erinnerung ließ sich nicht ändern. Bitte versuche es noch einmal.',
    notificationTitle: 'Zeit für deine Pflanzen',
    notificationBody: 'Mit einer kurzen Runde bleiben die Namen im Kopf.',
  },
  backup: {
    title: 'Sicherung',
    introduction:
      'Sichere Fortschritt, Listen, Notizen und Einstellungen als Datei, am besten außerhalb dieses Telefons.',
    onThisPhone: 'Auf diesem Telefon',
    records: {
      species: 'Arten im Training',
      answers: 'Antworten',
      mockExams: 'Probeprüfungen',
      lists: 'Eigene Listen',
      notes: 'Notizen',
    },
    export: 'Jetzt sichern',
    restoreTitle: 'Sicherung laden',
    restoreIntroduction: 'Du siehst, was die Sicherung enthält, bevor etwas ersetzt wird.',
    pick: 'Datei wählen',
    previewTitle: 'Sicherung laden?',
    previewDate: 'Gesichert am {{date}}',
    currentCount: 'jetzt {{value}}',
    previewWarning:
      'Sie ersetzt Fortschritt, Listen, Notizen und Einstellungen auf diesem Telefon. Das lässt sich nicht rückgängig machen.',
    confirm: 'Durch Sicherung ersetzen',
    restored: 'Deine Sicherung wurde geladen.',
    progress: {
      export: 'Sicherung wird erstellt …',
      check: 'Datei wird geprüft …',
      restore: 'Sicherung wird geladen …',
    },
    exportFailed: 'Die Sicherung wurde nicht gespeichert',
    restoreFailed: 'Nicht geladen. Nichts wurde verändert.',
    errors: {
      empty: 'Die Datei ist leer. Falls sie in einer Cloud liegt, lade sie zuerst herunter.',
      tooLarge:
        'Die Datei ist größer als {{maxMegabytes}} MB und damit zu groß für eine Sicherung.',
      notBackup:
        'Das ist keine Sicherung von Florula. Suche eine Datei, deren Name mit „florula-backup“ beginnt.',
      damaged:
        'Die Sicherung ist unvollständig oder beschädigt. Kopiere sie noch einmal oder wähle eine andere.',
      newerVersion:
        'Die Sicherung stammt aus einer neueren Version von Florula. Aktualisiere zuerst die App.',
      storageFull:
        'Der Speicher deines Telefons ist voll. Gib Platz frei und versuche es noch einmal.',
      unknown: 'Die Datei ließ sich nicht lesen oder schreiben. Bitte versuche es noch einmal.',
    },
  },
  credits: {
    title: 'Bildnachweis',
    imageCount_one: '{{count, number}} Bild',
    imageCount_other: '{{count, number}} Bilder',
    drawings: 'Zeichnungen',
    drawingsNote:
      'Die schematischen Zeichnungen stammen von Florula. Ein Programm zeichnet sie nach der Beschreibung der Art.',
    library: 'Fotos und Tafeln',
    libraryNote:
      'Danke an alle, die diese Bilder geteilt haben. Sie wurden verkleinert und teils zugeschnitten. Tippe auf ein Bild, um seine Quelle zu öffnen.',
    licenses: 'Creative-Commons-Lizenzen',
    unknownAuthor: 'Urheber nicht genannt',
  },
  sources: {
    title: 'Datenquellen',
    warningTitle: 'Iss nie eine Pflanze im Vertrauen auf diese App',
    warningMessage:
      'Verwende sie auch nicht als Heilmittel. Auch eine Art ohne Warnung kann giftig sein.',
    sections: {
      lists: {
        title: 'Artenlisten',
        entries: {
          swiss: {
            name: 'Stufen 1 bis 3',
            description:
              'Die Zertifizierungsliste 2021 der Schweizerischen Botanischen Gesellschaft und von Info Flora, nach einer Abschrift Dritter (github.com/marco-barandun/determina). Vergleiche sie vor der Prüfung mit der aktuellen offiziellen Liste.',
          },
          german: {
            name: 'Bronze und Silber sind angenähert',
            description:
              'Das sind nicht die offiziellen BANU-Listen, sondern eine Schätzung: die häufigsten Arten Deutschlands nach der Roten Liste 2018 und der Rasterfrequenz, angepasst von einem KI-Modell. In deiner Prüfung können andere Arten vorkommen.',
          },
        },
      },
      texts: {
        title: 'Texte und Bilder',
        entries: {
          portraits: {
            name: 'Noch nicht botanisch geprüft',
            description:
              'Porträts, Merkmale, Hinweise auf ähnliche Arten und das Glossar hat ein KI-Modell geschrieben. Sie können Fehler enthalten. Wenn du einen findest, nutze „Fehler melden“ im Porträt.',
          },
          images: {
            name: 'Fotos und Tafeln',
            description:
              'Die meisten stammen von Wikimedia Commons, iNaturalist, Tela Botanica und aus historischen Floren. Art und Urheber sind wie in der Quelle angegeben. Ein KI-Modell hat die Bilder ausgewählt und geordnet.',
          },
        },
      },
      data: {
        title: 'Öffentliche Daten',
        entries: {
          names: {
            name: 'Namen und Synonyme',
            description:
              'Info Flora Checklist 2017; FloraWeb (Bundesamt für Naturschutz); Naturblick (Museum für Naturkunde Berlin); Botanical Society of Britain and Ireland; TAXREF.',
          },
          status: {
            name: 'Rote Listen und Herkunft',
            description: 'Info Flora (2019); Bundesamt für Naturschutz (2018).',
          },
          reference: {
            name: 'Vergleichswerte',
            description:
              'Baseflor (Ph. Julve, ODbL); FloraVeg.EU (Lososová et al. 2023); EIVE 1.0 (Dengler et al. 2023, CC BY 4.0); Giftpflanzen-Datenbank TPPT (Agroscope).',
          },
        },
      },
      design: {
        title: 'Schriften und Symbole',
        entries: {
          fonts: {
            name: 'Inter und Source Serif 4',
            description:
              '© The Inter Project Authors und The Source Serif 4 Project Authors. SIL Open Font License 1.1.',
          },
          icons: { name: 'Ionicons', description: '© Ionic. MIT-Lizenz.' },
        },
      },
    },
  },
  about: {
    title: 'Über Florula',
    version: 'Version {{appVersion}} · Inhalt {{contentVersion}}',
    summary:
      'Lerne {{speciesCount}} Pflanzen der Schweiz und Deutschlands für dein Feldbotanik-Zertifikat.',
    points: {
      field: {
        title: 'Geh auch nach draußen',
        text: 'Florula ergänzt Exkursionen und ersetzt sie nicht. Wie eine Pflanze riecht, sich anfühlt und wo sie wächst, lernst du nur im Feld.',
      },
      privacy: {
        title: 'Kein Konto, kein Tracking',
        text: 'Fortschritt, Listen und Notizen liegen auf deinem Telefon. Florula geht nur für seine Inhalte und für dein Feedback online.',
      },
      independence: {
        title: 'Eine unabhängige Lernhilfe',
        text: 'Florula ist keine offizielle App der Schweizerischen Botanischen Gesellschaft, von Info Flora oder des BANU.',
      },
    },
  },
};
