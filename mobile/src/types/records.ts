import type { components } from './api.generated';

export type Schemas = components['schemas'];

/** A record as it crosses the wire. `data: null` is a deletion. */
export type SyncRecord = Schemas['PullResponse']['changes'][number];
export type RecordType = SyncRecord['type'];

type DataByType = { [R in SyncRecord as R['type']]: NonNullable<R['data']> };

/** A record's content together with its id. */
export type Entity<T extends RecordType = RecordType> = DataByType[T] & { id: string };

export interface RecordKey {
  type: RecordType;
  id: string;
}

export type Absence = Entity<'absence'>;
export type Belt = Entity<'belt'>;
export type Camp = Entity<'camp'>;
export type CoachMessage = Entity<'coachMessage'>;
export type Competition = Entity<'competition'>;
export type Exercise = Entity<'exercise'>;
export type HealthReading = Entity<'healthReading'>;
export type Injury = Entity<'injury'>;
export type Partner = Entity<'partner'>;
export type Profile = Entity<'profile'>;
export type Route = Entity<'route'>;
export type Skill = Entity<'skill'>;
export type SyncStatus = Entity<'syncStatus'>;
export type Template = Entity<'template'>;
export type TrainingSession = Entity<'session'>;
export type WeighIn = Entity<'weighIn'>;

export type Credentials = Schemas['Credentials'];
export type Discipline = Schemas['Discipline'];
export type DistanceUnit = Schemas['DistanceUnit'];
export type ImportSource = Schemas['ImportSource'];
export type SessionExercise = Schemas['SessionExercise'];
export type SparringNote = Schemas['SparringNote'];
export type StrengthSet = Schemas['StrengthSet'];
export type UnitSystem = Profile['unitSystem'];
