import type { ImportSource } from '@/types/records';

export type Column =
  | 'id'
  | 'start'
  | 'end'
  | 'name'
  | 'notes'
  | 'privateNotes'
  | 'duration'
  | 'distance'
  | 'distanceUnit'
  | 'rpe'
  | 'exercise'
  | 'exerciseNotes'
  | 'setTag'
  | 'setDuration'
  | 'weight'
  | 'weightUnit'
  | 'reps'
  | 'type'
  | 'movingTime'
  | 'elapsedTime'
  | 'avgHr'
  | 'cadence'
  | 'strideLength'
  | 'fileName';

export interface SourceFormat {
  source: ImportSource;
  /** Whether a time without an offset is UTC, and not local time. */
  isUtc: boolean;
  /** The names of each column in every known generation and language, separated by "|". */
  columnNames: Partial<Record<Column, string>>;
  requiredColumns: Column[];
  /** The order that every translation keeps, for names that are missing from `columnNames`. */
  columnOrder: (Column | null)[];
}

const DATE_NAMES = 'Date|Datum|Fecha|Data|Dato|Дата|日期|日付';
const DISTANCE_NAMES =
  'Distance|Distanz|Entfernung|Distancia|Distanza|Afstand|Avstand|Distans|Dystans|Távolság|距离';

export const SOURCE_FORMATS: SourceFormat[] = [
  {
    source: 'hevy',
    isUtc: false,
    columnNames: {
      name: 'title',
      start: 'start_time',
      end: 'end_time',
      notes: 'description',
      exercise: 'exercise_title',
      exerciseNotes: 'exercise_notes',
      setTag: 'set_type',
      weight: 'weight',
      reps: 'reps',
      distance: 'distance',
      setDuration: 'duration_seconds',
      rpe: 'rpe',
    },
    requiredColumns: ['name', 'start', 'exercise', 'setTag', 'weight', 'reps'],
    columnOrder: [],
  },
  {
    source: 'strong',
    isUtc: false,
    columnNames: {
      start: DATE_NAMES,
      name: "Workout Name|Nom de l'entraînement|Nombre del entrenamiento|Nombre de entrenamiento|Nome do treino|Nome allenamento|锻炼名称",
      duration: 'Duration|Workout Duration|Dauer|Durée|时长',
      exercise: "Exercise Name|Name der Übung|Nom de l'exercice|运动名称",
      setTag: 'Set Order|Reihenfolge festlegen|Ordre de la série|设置顺序',
      weight: 'Weight|Gewicht|Poids|重量',
      weightUnit: 'Weight Unit',
      reps: 'Reps|Wiederh.|次',
      distance: DISTANCE_NAMES,
      distanceUnit: 'Distance Unit',
      setDuration: 'Seconds|Sekunden|Secondes|秒',
      exerciseNotes: 'Notes|Notizen|Notas|备注',
      notes: "Workout Notes|Workout-Notizen|Notes d'entraînement|Notes de l'entraînement|锻炼备注",
      rpe: 'RPE',
    },
    requiredColumns: ['start', 'name', 'exercise', 'setTag', 'weight', 'reps'],
    columnOrder: [
      'start',
      'name',
      'duration',
      'exercise',
      'setTag',
      'weight',
      'reps',
      'distance',
      'setDuration',
      'exerciseNotes',
      'notes',
    ],
  },
  {
    source: 'fitbod',
    isUtc: false,
    columnNames: {
      start: 'Date',
      exercise: 'Exercise|exercise_name',
      reps: 'Reps',
      weight: 'Weight',
      setDuration: 'Duration',
      distance: 'Distance',
      setTag: 'isWarmup',
      exerciseNotes: 'Note',
    },
    requiredColumns: ['start', 'exercise', 'reps', 'weight', 'setTag'],
    columnOrder: [],
  },
  {
    source: 'garmin',
    isUtc: false,
    columnNames: {
      type: "Activity Type|Aktivitätstyp|Type d'activité|Tipo de actividad|Tipo de atividade|Tipo di attività|Activiteittype|Aktivitetstyp|Aktivitetstype|Typ aktywności|Tevékenység típusa",
      start: DATE_NAMES,
      name: 'Title|Titel|Titre|Título|Titolo|Namn|Tittel|Tytuł|Cím',
      distance: DISTANCE_NAMES,
      duration: 'Time|Zeit|Durée|Tiempo|Tempo|Tijd|Tid|Czas|Idő',
      elapsedTime:
        'Elapsed Time|Verstrichene Zeit|Temps écoulé|Tiempo transcurrido|Duração|Verstreken tijd|Total tid|Tidsforbrug',
      avgHr:
        'Avg HR|Ø Herzfrequenz|Fréquence cardiaque moyenne|Frecuencia cardiaca media|FC Média|Gem. HS|Medelpuls|Gennemsnitlig puls|Gjennomsnittlig puls|Średnie tętno',
      cadence:
        'Avg Run Cadence|Avg Cadence|Ø Schrittfrequenz (Laufen)|Cadence de course moyenne|Cadencia de carrera media|Cadência de corrida média|Gem. loopcadans|Medellöpkadens',
      strideLength:
        'Avg Stride Length|Ø Schrittlänge|Longueur moyenne des foulées|Longitud media de zancada|Comprimento médio da passada|Gem. staplengte|Medelsteglängd|Gennemsnitlig skridtlængde',
    },
    requiredColumns: ['type', 'start', 'name', 'distance', 'duration'],
    columnOrder: ['type', 'start', null, 'name', 'distance', null, 'duration'],
  },
  {
    source: 'strava',
    isUtc: true,
    columnNames: {
      id: "Activity ID|id|Activiteits-ID|ID de l'activité|Aktivitäts-ID|ID de actividad|ID da atividade|ID attività",
      start:
        "Activity Date|date|Datum van activiteit|Date de l'activité|Aktivitätsdatum|Fecha de la actividad|Data da atividade|Data dell'attività",
      name: "Activity Name|name|Naam activiteit|Nom de l'activité|Name der Aktivität|Nombre de la actividad",
      type: "Activity Type|Activiteitstype|Type d'activité|Aktivitätsart|Tipo de actividad|type",
      notes:
        "Activity Description|description|Beschrijving van activiteit|Description de l'activité|Aktivitätsbeschreibung|Descripción de la actividad",
      duration: 'Elapsed Time|Verstreken tijd|Temps écoulé|Verstrichene Zeit|Tiempo transcurrido',
      distance: DISTANCE_NAMES,
      privateNotes:
        'Activity Private Note|Privénotitie activiteit|Note privée sur les activités|Nota privada de actividad',
      fileName:
        'Filename|Bestandsnaam|Nom du fichier|Dateiname|Nombre de archivo|Nome do arquivo|Nome del file',
      movingTime:
        'Moving Time|Beweegtijd|Durée de déplacement|Bewegungszeit|Tiempo en movimiento|Tempo de movimentação|Tempo in movimento',
      avgHr:
        'Average Heart Rate|Gemiddelde hartslag|Fréquence cardiaque moyenne|Durchschnittliche Herzfrequenz|Ritmo cardiaco promedio',
      rpe: 'Perceived Exertion|Ervaren inspanning|Effort ressenti|Gefühlte Anstrengung|Esfuerzo percibido',
    },
    requiredColumns: ['start', 'name', 'type', 'duration', 'distance'],
    columnOrder: ['id', 'start', 'name', 'type', 'notes', 'duration', 'distance'],
  },
];
