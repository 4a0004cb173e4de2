import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  clearSearch: 'Suche leeren',
  done: 'Fertig',
  loading: 'Wird geladen',
  retry: 'Wiederholen',
  save: 'Speichern',
  undo: 'Rückgängig',
  percent: '{{value}}\u00a0%',
  speciesCount_one: '{{count}} Art',
  speciesCount_other: '{{count}} Arten',
  loadFailedTitle: 'Das ließ sich nicht laden',
  loadFailedMessage: 'Es ist nichts verloren. Bitte versuche es noch einmal.',
  saveFailed: 'Das ließ sich nicht speichern. Bitte versuche es noch einmal.',
  storageFull:
    'Nicht gespeichert: Der Speicher deines Telefons ist voll. Gib Platz frei und versuche es noch einmal.',
  settingsNotSaved:
    'Deine Einstellungen konnten nicht gespeichert werden. Sie gelten, bis du die App beendest.',
  crashTitle: 'Etwas ist schiefgelaufen',
  crashMessage: 'Dein Fortschritt, deine Listen und Notizen sind sicher.',
  recordsFailedTitle: 'Deine Daten ließen sich nicht öffnen',
  recordsFailedMessage:
    'Es wurde nichts verändert oder gelöscht. Prüfe, ob dein Telefon freien Speicher hat, und versuche es noch einmal.',
  recordsNewerMessage:
    'Sie stammen aus einer neueren Version von Florula. Aktualisiere die App, um sie zu öffnen.',
  tabs: { species: 'Arten', key: 'Schlüssel', trainer: 'Trainer', taxa: 'Familien', more: 'Mehr' },
  ranks: { family: 'Familie', genus: 'Gattung' },
  organs: {
    flower: 'Blüte',
    leaf: 'Blatt',
    stem: 'Stängel',
    fruit: 'Frucht',
    habit: 'Wuchs',
    habitat: 'Standort',
  },
  allLevels: 'Alle',
  levels: { L1: 'Stufe 1', L2: 'Stufe 2', L3: 'Stufe 3', BRONZE: 'Bronze', SILVER: 'Silber' },
  scope: {
    choose: 'Lernstoff wählen',
    swissLevels: 'Schweiz',
    germanPools: 'Deutschland (angenäherte Listen)',
    ownLists: 'Eigene Listen',
  },
  images: {
    unavailable: 'Bild nicht verfügbar',
    enlarge: 'Bild vergrößern',
    position: 'Bild {{position}} von {{count}}',
    publicDomain: 'Gemeinfrei',
    edited: 'Verkleinert oder zugeschnitten',
    openSource: 'Quelle',
    schematic: 'Schema',
  },
};
