import type { install as english } from '../en/install';

export const install: typeof english = {
  appName: 'Florula',
  tagline: 'Lerne über 800 Pflanzen der Schweiz und Deutschlands für dein Feldbotanik-Zertifikat.',
  offlineNote: 'Einmal laden, danach geht alles offline.',
  opening: 'Inhalte werden geprüft',
  download: '{{size}} laden',
  pause: 'Pausieren',
  resume: 'Fortsetzen',
  byteProgress: '{{done}} von {{total}}',
  fileProgress: '{{done, number}} von {{total, number}} Dateien',
  timeLeft: {
    seconds: 'Gleich fertig',
    minutes: 'Noch etwa {{value}} Min.',
    hours: 'Noch etwa {{value}} Std.',
  },
  activity: {
    connecting: 'Verbindung wird aufgebaut',
    install: 'Pflanzen werden geladen',
    update: 'Update wird geladen',
    repair: 'Inhalte werden repariert',
    paused: 'Pausiert',
    verifying: 'Dateien werden geprüft',
  },
  status: {
    install: {
      title: 'Bilder und Porträts',
      message: 'Lade sie am besten im WLAN, und lass Florula dabei geöffnet.',
    },
    update: {
      title: 'Update verfügbar',
      message: 'Geladen wird nur, was sich geändert hat. Du kannst währenddessen weiterlernen.',
    },
    repair: {
      title: 'Die Inhalte müssen repariert werden',
      message:
        'Einige Dateien fehlen oder sind beschädigt. Fortschritt, Listen und Notizen sind sicher.',
    },
    idle: {
      title: 'Bereit fürs Feld',
      message: 'Alle Bilder und Porträts sind auf diesem Telefon und funktionieren offline.',
    },
    verified: { title: 'Alle Dateien sind intakt', message: 'Es musste nichts repariert werden.' },
    repaired: {
      title: 'Inhalte repariert',
      message: 'Die fehlenden und beschädigten Dateien wurden ersetzt.',
    },
    staged: {
      title: 'Das Update ist bereit',
      message: 'Es gilt ab dem nächsten Start von Florula oder, wenn du magst, sofort.',
    },
  },
  failures: {
    unreachable: {
      title: 'Keine Verbindung',
      message: 'Prüfe deine Verbindung und versuche es erneut. Geladene Dateien bleiben erhalten.',
    },
    stalled: {
      title: 'Der Download stockt',
      message: '30 Sekunden lang kam nichts an. Geladene Dateien bleiben erhalten.',
    },
    refused: {
      title: 'Der Server ist nicht verfügbar',
      message: 'Versuche es in einigen Minuten erneut. Geladene Dateien bleiben erhalten.',
    },
    invalidResponse: {
      title: 'Der Download kam fehlerhaft an',
      message: 'Verlangt dieses WLAN eine Anmeldung? Melde dich an oder wechsle das Netz.',
    },
    invalidPack: {
      title: 'Diese Inhalte sind nicht nutzbar',
      message: 'Aktualisiere die App oder versuche es später erneut.',
    },
    appOutdated: {
      title: 'Bitte aktualisiere die App',
      message: 'Die neuesten Inhalte brauchen eine neuere Version von Florula.',
    },
    storageFull: {
      title: 'Zu wenig Speicher: etwa {{size}} nötig.',
      message: 'Gib so viel und {{reserve}} Reserve frei, und versuche es dann erneut.',
    },
    unexpected: {
      title: 'Die Inhalte wurden nicht gespeichert',
      message: 'Fortschritt, Listen und Notizen sind sicher. Bitte versuche es erneut.',
    },
  },
  notice: {
    update: 'Neue Inhalte sind verfügbar ({{size}}).',
    repair: 'Einige Bilder fehlen oder sind beschädigt.',
    staged: 'Das Update der Inhalte ist bereit.',
    view: 'Ansehen',
  },
  row: { update: 'Update verfügbar', repair: 'Reparatur nötig', staged: 'Update bereit' },
  storage: {
    title: 'Inhalte und Speicher',
    titleShort: 'Inhalte',
    section: 'Auf diesem Telefon',
    used: 'Belegter Speicher',
    free: 'Freier Speicher',
    species: 'Arten',
    files: 'Dateien',
    version: 'Version der Inhalte',
    check: 'Inhalte prüfen',
    checkNote:
      '„Inhalte prüfen“ liest jede Datei und lädt beschädigte neu. Updates und Reparaturen ändern nie etwas an Fortschritt, Listen oder Notizen.',
    applyUpdate: 'Jetzt nutzen',
  },
};
