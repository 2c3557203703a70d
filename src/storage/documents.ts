import * as v from 'valibot';
import { APP_SCHEMAS } from './schemas/app';
import { GUARD_SCHEMAS } from './schemas/guard';
import { LOCK_SCHEMAS } from './schemas/lock';
import { NOTIFICATION_SCHEMAS } from './schemas/notifications';
import { TRIGGER_SCHEMAS } from './schemas/triggers';
import { SCHEDULE_SCHEMAS } from './schemas/schedule';

export * from './schemas/app';
export * from './schemas/guard';
export * from './schemas/lock';
export * from './schemas/notifications';
export * from './schemas/ranges';
export * from './schemas/schedule';
export * from './schemas/triggers';

const SCHEMAS = {
    ...GUARD_SCHEMAS,
    ...SCHEDULE_SCHEMAS,
    ...TRIGGER_SCHEMAS,
    ...NOTIFICATION_SCHEMAS,
    ...LOCK_SCHEMAS,
    ...APP_SCHEMAS,
};

export type DocumentName = keyof typeof SCHEMAS;
export type Settings = { [Name in DocumentName]: v.InferOutput<(typeof SCHEMAS)[Name]> };

export const DOCUMENT_NAMES = Object.keys(SCHEMAS) as DocumentName[];

/** Each bad or missing field falls back to its default. */
export const checked = <Name extends DocumentName>(name: Name, fields: object) =>
    v.parse(SCHEMAS[name], fields) as Settings[Name];

export const DEFAULTS = Object.fromEntries(DOCUMENT_NAMES.map(name => [name, checked(name, {})])) as Settings;
