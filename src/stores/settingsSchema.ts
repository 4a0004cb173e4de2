import { array, boolean, lazy, number, object, reach, type Schema, string } from 'yup';

import { LEVEL_CODES } from '~/domain/catalog';
import type { Scope } from '~/domain/trainer/scope';
import { SUBJECTS, TRAINER_MODES } from '~/domain/trainer/sessionSetup';

import type { Settings } from './settingsStore';

const MAX_SESSION_LENGTH = 10_000;

const defineChoice = (values: readonly string[]) => string().required().oneOf(values);
const defineInteger = (min: number, max: number) => number().required().integer().min(min).max(max);

const SCOPE_FIELDS_BY_KIND = {
  level: { level: defineChoice(LEVEL_CODES) },
  list: { listId: string().required() },
  taxon: { rank: defineChoice(['family', 'genus']), scientificName: string().required() },
  species: { speciesIds: array(number().required().integer()).required() },
} satisfies Record<Scope['kind'], object>;

const scopeSchema = lazy((scope?: Scope) =>
  object({
    kind: defineChoice(Object.keys(SCOPE_FIELDS_BY_KIND)),
    ...(scope && SCOPE_FIELDS_BY_KIND[scope.kind]),
  }).required(),
);

const settingsSchema = object({
  interfaceLanguage: defineChoice(['system', 'de', 'en']),
  nameLanguage: defineChoice(['de', 'en']),
  region: defineChoice(['ch', 'de']),
  defaultSort: defineChoice(['scientific', 'common']),
  theme: defineChoice(['system', 'light', 'dark']),
  reminder: object({
    isEnabled: boolean().required(),
    hour: defineInteger(0, 23),
    minute: defineInteger(0, 59),
  }).required(),
  trainerSetup: object({
    scope: scopeSchema,
    subject: defineChoice(SUBJECTS),
    mode: defineChoice(TRAINER_MODES),
    length: defineInteger(1, MAX_SESSION_LENGTH),
  }).required(),
} satisfies Record<keyof Settings, unknown>);

/**
 * Returns `currentSettings` overwritten with the settings of a backup, which may lack newer ones
 * and hold retired ones. Throws a yup `ValidationError` if a value is invalid.
 */
export function mergeBackupSettings(currentSettings: Settings, backupSettings: object): Settings {
  const merged = { ...currentSettings, ...backupSettings };
  return settingsSchema.validateSync(merged, { stripUnknown: true }) as Settings;
}

/** Leaves out unknown settings and invalid values, which could crash every launch. */
export function pickValidSettings(storedSettings: object): Partial<Settings> {
  return Object.fromEntries(
    Object.entries(storedSettings).filter(
      ([name, value]) =>
        name in settingsSchema.fields &&
        (reach(settingsSchema, name) as Schema).isValidSync(value, { strict: true }),
    ),
  );
}
