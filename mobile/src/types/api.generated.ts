// Generated from server/openapi.json by `npm run api:generate`. Do not edit.
export interface paths {
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Delete Account
         * @description Deletes the account in one transaction. Its tokens then get 401 `account_deleted`.
         */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Code
         * @description Emails a sign-in code. The response is the same whether or not the account exists.
         */
        post: operations["request_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Code
         * @description Exchanges a code for a session token, creating the account on first use.
         */
        post: operations["verify_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign Out
         * @description Revokes the bearer token.
         */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Ask Coach
         * @description Returns the coach's reply. The server stores nothing of the request.
         */
        post: operations["ask_coach"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coach/draft": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Draft Session
         * @description Extracts a session from a transcript, for the athlete to confirm.
         */
        post: operations["draft_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gyms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Gym */
        post: operations["create_gym"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gyms/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Join Gym
         * @description Accepts the code in any letter case.
         */
        post: operations["join_gym"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gyms/current": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Current Gym */
        get: operations["get_current_gym"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Rename Gym */
        patch: operations["rename_gym"];
        trace?: never;
    };
    "/gyms/current/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace Join Code */
        post: operations["replace_join_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gyms/current/membership": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Leave Gym */
        delete: operations["leave_gym"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gyms/current/members/{membership_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Remove Member
         * @description Also replaces the join code.
         */
        delete: operations["remove_member"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gyms/current/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Feed Page */
        get: operations["get_feed_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gyms/current/feed/{item_id}/reaction": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Reaction */
        put: operations["set_reaction"];
        post?: never;
        /** Remove Reaction */
        delete: operations["remove_reaction"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gyms/current/reactions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Own Reactions
         * @description The caller's reactions, for the data export.
         */
        get: operations["list_own_reactions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gyms/current/challenge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Challenge Weeks
         * @description The leaderboards of the week from `weekStart` and of the week before.
         */
        get: operations["get_challenge_weeks"];
        /**
         * Set Challenge
         * @description Applies from `weekStart` and repeats every week.
         */
        put: operations["set_challenge"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gyms/current/challenge/entry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Join Challenges */
        put: operations["join_challenges"];
        post?: never;
        /** Leave Challenges */
        delete: operations["leave_challenges"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Health
         * @description Responds 200 when the database answers, and 503 otherwise.
         */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Pull Records
         * @description Returns up to `limit` records changed after `cursor`, oldest first.
         */
        get: operations["pull_records"];
        put?: never;
        /**
         * Push Records
         * @description Applies each write that is newer than the stored record, in one transaction.
         */
        post: operations["push_records"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** Absence */
        Absence: {
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /**
             * Reason
             * @enum {string}
             */
            reason: "vacation" | "planned" | "other";
        };
        /** AbsenceRecord */
        AbsenceRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "absence";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["Absence"] | null;
        };
        /**
         * Attire
         * @enum {string}
         */
        Attire: "gi" | "no_gi";
        /**
         * Belt
         * @description One promotion: a new rank, or a stripe or degree on the rank already held.
         */
        Belt: {
            /** Art */
            art: string;
            /** Ranksystem */
            rankSystem: string;
            /**
             * Rank
             * @description A key in the rank system, or the name of a custom rank.
             */
            rank: string;
            /** Customcolor */
            customColor: string | null;
            /** Stripecount */
            stripeCount: number;
            /**
             * Awardedat
             * Format: date
             */
            awardedAt: string;
            /** Instructor */
            instructor: string;
            /** Academy */
            academy: string;
            /** Note */
            note: string;
        };
        /** BeltRecord */
        BeltRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "belt";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["Belt"] | null;
        };
        /** Camp */
        Camp: {
            /** Name */
            name: string;
            /** Art */
            art: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Eventdate
             * Format: date
             */
            eventDate: string;
            /** Targetweightkg */
            targetWeightKg: number | null;
            /**
             * Weighinleaddays
             * @description Days before eventDate on which targetWeightKg is due.
             */
            weighInLeadDays: number;
            /** Competitionid */
            competitionId: string | null;
            /** Checklist */
            checklist: components["schemas"]["ChecklistItem"][];
        };
        /** CampRecord */
        CampRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "camp";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["Camp"] | null;
        };
        /** ChallengeEntryRequest */
        ChallengeEntryRequest: {
            /**
             * Weekstart
             * Format: date
             */
            weekStart: string;
        };
        /**
         * ChallengeMetric
         * @enum {string}
         */
        ChallengeMetric: "sessions" | "minutes" | "load";
        /** ChallengeRequest */
        ChallengeRequest: {
            /**
             * Weekstart
             * Format: date
             */
            weekStart: string;
            metric: components["schemas"]["ChallengeMetric"];
            /** Target */
            target: number;
        };
        /** ChallengeWeeks */
        ChallengeWeeks: {
            current: components["schemas"]["Leaderboard"] | null;
            previous: components["schemas"]["Leaderboard"] | null;
        };
        /** ChecklistItem */
        ChecklistItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Text */
            text: string;
            /** Isdone */
            isDone: boolean;
        };
        /** CoachMessage */
        CoachMessage: {
            /**
             * Role
             * @enum {string}
             */
            role: "user" | "coach";
            /** Text */
            text: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** CoachMessageRecord */
        CoachMessageRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "coachMessage";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["CoachMessage"] | null;
        };
        /** CoachReply */
        CoachReply: {
            /** Text */
            text: string;
        };
        /** CoachRequest */
        CoachRequest: {
            /** Message */
            message: string;
            /**
             * History
             * @description Earlier turns, oldest first.
             */
            history: components["schemas"]["CoachTurn"][];
            /**
             * Context
             * @description The athlete's training summary.
             */
            context: string;
        };
        /** CoachTurn */
        CoachTurn: {
            /**
             * Role
             * @enum {string}
             */
            role: "user" | "coach";
            /** Text */
            text: string;
        };
        /** CodeRequest */
        CodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** Competition */
        Competition: {
            /** Name */
            name: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Location */
            location: string;
            /** Art */
            art: string;
            /** Ruleset */
            ruleset: string;
            /** Notes */
            notes: string;
            /** Entries */
            entries: components["schemas"]["CompetitionEntry"][];
        };
        /** CompetitionEntry */
        CompetitionEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Division */
            division: string;
            attire: components["schemas"]["Attire"] | null;
            /** Agegroup */
            ageGroup: string;
            /** Rank */
            rank: string;
            /** Weightclass */
            weightClass: string;
            /** Weightlimitkg */
            weightLimitKg: number | null;
            /** Weighinkg */
            weighInKg: number | null;
            /** Placement */
            placement: number | null;
            /** Result */
            result: string;
            /** Matches */
            matches: components["schemas"]["CompetitionMatch"][];
        };
        /** CompetitionMatch */
        CompetitionMatch: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Opponent */
            opponent: string;
            /** Stage */
            stage: string;
            /**
             * Outcome
             * @enum {string}
             */
            outcome: "win" | "loss" | "draw" | "no_contest" | "bye" | "walkover" | "scheduled";
            /** Method */
            method: string | null;
            /**
             * Technique
             * @description The finishing technique.
             */
            technique: string | null;
            /** Ownscore */
            ownScore: number | null;
            /** Opponentscore */
            opponentScore: number | null;
            /** Endround */
            endRound: number | null;
            /** Endtimesec */
            endTimeSec: number | null;
            /** Notes */
            notes: string;
            /** Videourl */
            videoUrl: string | null;
        };
        /** CompetitionRecord */
        CompetitionRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "competition";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["Competition"] | null;
        };
        /** Credentials */
        Credentials: {
            /** Token */
            token: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Email */
            email: string;
        };
        /** CurrentGymResponse */
        CurrentGymResponse: {
            gym: components["schemas"]["GymDetails"] | null;
        };
        /**
         * Discipline
         * @enum {string}
         */
        Discipline: "bjj" | "mma" | "muay_thai" | "boxing" | "wrestling" | "strength" | "running" | "cycling" | "swimming" | "mobility" | "team_sport" | "other";
        /**
         * DistanceUnit
         * @enum {string}
         */
        DistanceUnit: "km" | "mi" | "m" | "yd";
        /** DraftExercise */
        DraftExercise: {
            /** Name */
            name: string;
            /**
             * Weightunit
             * @enum {string}
             */
            weightUnit: "kg" | "lb";
            /** Sets */
            sets: components["schemas"]["DraftSet"][];
        };
        /** DraftRequest */
        DraftRequest: {
            /** Transcript */
            transcript: string;
            /**
             * Spokenon
             * Format: date
             */
            spokenOn: string;
            /**
             * Spokenat
             * @description Local time, as HH:MM.
             */
            spokenAt: string;
            /**
             * Unitsystem
             * @enum {string}
             */
            unitSystem: "metric" | "imperial";
            /** Disciplines */
            disciplines: components["schemas"]["Discipline"][];
        };
        /** DraftSet */
        DraftSet: {
            /** Reps */
            reps?: number | null;
            /**
             * Weight
             * @description In the exercise's weightUnit.
             */
            weight?: number | null;
            /** Rpe */
            rpe?: number | null;
            /** Iswarmup */
            isWarmup?: boolean | null;
            /** Durationsec */
            durationSec?: number | null;
            /** Distancem */
            distanceM?: number | null;
        };
        /** DraftSparringNote */
        DraftSparringNote: {
            /** Partnername */
            partnerName?: string | null;
            /** Roundcount */
            roundCount?: number | null;
            /** Text */
            text?: string | null;
            /** Landed */
            landed?: string[] | null;
            /** Conceded */
            conceded?: string[] | null;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Issues */
            issues?: components["schemas"]["ValidationIssue"][] | null;
            /** Retryaftersec */
            retryAfterSec?: number | null;
        };
        /**
         * Exercise
         * @description A custom exercise. The built-in catalogue ships with the app.
         */
        Exercise: {
            /** Name */
            name: string;
            /** Musclegroup */
            muscleGroup: string;
            /** Equipment */
            equipment: string;
            kind: components["schemas"]["ExerciseKind"];
            /** Instructions */
            instructions: string;
        };
        /**
         * ExerciseKind
         * @enum {string}
         */
        ExerciseKind: "weighted" | "bodyweight" | "assisted" | "timed" | "distance";
        /** ExerciseRecord */
        ExerciseRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "exercise";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["Exercise"] | null;
        };
        /** FeedEntry */
        FeedEntry: {
            /** Id */
            id: number;
            /** Displayname */
            displayName: string;
            /**
             * Ownsessionid
             * @description Null for another member's session.
             */
            ownSessionId: string | null;
            session: components["schemas"]["SharedSession"];
            /** Reactions */
            reactions: components["schemas"]["ReactionCount"][];
        };
        /** FeedPage */
        FeedPage: {
            /** Items */
            items: components["schemas"]["FeedEntry"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** GymDetails */
        GymDetails: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Joincode */
            joinCode: string;
            membership: components["schemas"]["OwnMembership"];
            /**
             * Members
             * @description Longest-standing first.
             */
            members: components["schemas"]["GymMember"][];
        };
        /** GymMember */
        GymMember: {
            /**
             * Membershipid
             * Format: uuid
             */
            membershipId: string;
            /** Displayname */
            displayName: string;
            /** Iscreator */
            isCreator: boolean;
        };
        /** GymNameRequest */
        GymNameRequest: {
            /** Name */
            name: string;
        };
        /** HealthCheckResponse */
        HealthCheckResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** HealthReading */
        HealthReading: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Metric
             * @enum {string}
             */
            metric: "sleep_min" | "hrv_sdnn_ms" | "hrv_rmssd_ms" | "resting_hr";
            /**
             * Source
             * @enum {string}
             */
            source: "manual" | "healthkit" | "health_connect";
            /** Value */
            value: number;
        };
        /** HealthReadingRecord */
        HealthReadingRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "healthReading";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["HealthReading"] | null;
        };
        /**
         * ImportSource
         * @enum {string}
         */
        ImportSource: "strava" | "hevy" | "strong" | "fitbod" | "garmin";
        /** Injury */
        Injury: {
            /** Bodypart */
            bodyPart: string;
            /**
             * Region
             * @description The body map region, such as head or knee.
             */
            region: string | null;
            /** Side */
            side: ("left" | "right" | "both") | null;
            /**
             * Startedat
             * Format: date
             */
            startedAt: string;
            /** Resolvedat */
            resolvedAt: string | null;
            /** Pastresolutions */
            pastResolutions: components["schemas"]["PastResolution"][];
            /** Painhistory */
            painHistory: components["schemas"]["PainEntry"][];
            /** Notes */
            notes: string;
        };
        /** InjuryRecord */
        InjuryRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "injury";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["Injury"] | null;
        };
        /** IntervalBlock */
        IntervalBlock: {
            /**
             * Kind
             * @enum {string}
             */
            kind: "warmup" | "repeat" | "cooldown";
            /** Repeatcount */
            repeatCount: number;
            work: components["schemas"]["IntervalStep"];
            recovery: components["schemas"]["IntervalStep"] | null;
        };
        /** IntervalStep */
        IntervalStep: {
            /** Durationsec */
            durationSec: number | null;
            /** Distancem */
            distanceM: number | null;
        };
        /** JoinRequest */
        JoinRequest: {
            /** Code */
            code: string;
        };
        /** Leaderboard */
        Leaderboard: {
            /**
             * Weekstart
             * Format: date
             */
            weekStart: string;
            metric: components["schemas"]["ChallengeMetric"];
            /** Target */
            target: number;
            /** Standings */
            standings: components["schemas"]["Standing"][];
        };
        /** OwnMembership */
        OwnMembership: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Joinedat
             * Format: date-time
             */
            joinedAt: string;
            /** Iscreator */
            isCreator: boolean;
            /**
             * Firstchallengeweek
             * @description Null unless opted in to challenges.
             */
            firstChallengeWeek: string | null;
        };
        /** OwnReaction */
        OwnReaction: {
            /** Feeditemid */
            feedItemId: number;
            /**
             * Sessiondate
             * Format: date
             */
            sessionDate: string;
            emoji: components["schemas"]["ReactionEmoji"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** PainEntry */
        PainEntry: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Pain */
            pain: number;
        };
        /** Partner */
        Partner: {
            /** Name */
            name: string;
            /** Ranksystem */
            rankSystem: string | null;
            /** Rank */
            rank: string | null;
            /** Note */
            note: string;
            /**
             * Mergedids
             * @description Partners merged into this one. Notes keep those ids.
             */
            mergedIds: string[];
        };
        /** PartnerRecord */
        PartnerRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "partner";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["Partner"] | null;
        };
        /**
         * PastResolution
         * @description The injury was inactive from `resolved_at` until the day before `reopened_at`.
         */
        PastResolution: {
            /**
             * Resolvedat
             * Format: date
             */
            resolvedAt: string;
            /**
             * Reopenedat
             * Format: date
             */
            reopenedAt: string;
        };
        /** Profile */
        Profile: {
            /** Displayname */
            displayName: string;
            /** Birthyear */
            birthYear: number | null;
            /** Maxhr */
            maxHr: number | null;
            /** Restinghr */
            restingHr: number | null;
            /**
             * Unitsystem
             * @enum {string}
             */
            unitSystem: "metric" | "imperial";
            /** Disciplines */
            disciplines: components["schemas"]["Discipline"][];
            /** Importsources */
            importSources: components["schemas"]["ImportSource"][];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** ProfileRecord */
        ProfileRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "profile";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["Profile"] | null;
        };
        /** PullResponse */
        PullResponse: {
            /** Changes */
            changes: (components["schemas"]["AbsenceRecord"] | components["schemas"]["BeltRecord"] | components["schemas"]["CampRecord"] | components["schemas"]["CoachMessageRecord"] | components["schemas"]["CompetitionRecord"] | components["schemas"]["ExerciseRecord"] | components["schemas"]["HealthReadingRecord"] | components["schemas"]["InjuryRecord"] | components["schemas"]["PartnerRecord"] | components["schemas"]["ProfileRecord"] | components["schemas"]["RouteRecord"] | components["schemas"]["TrainingSessionRecord"] | components["schemas"]["SessionShareRecord"] | components["schemas"]["SkillRecord"] | components["schemas"]["SyncStatusRecord"] | components["schemas"]["TemplateRecord"] | components["schemas"]["WeighInRecord"])[];
            /** Cursor */
            cursor: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** PushRequest */
        PushRequest: {
            /** Writes */
            writes: (components["schemas"]["AbsenceRecord"] | components["schemas"]["BeltRecord"] | components["schemas"]["CampRecord"] | components["schemas"]["CoachMessageRecord"] | components["schemas"]["CompetitionRecord"] | components["schemas"]["ExerciseRecord"] | components["schemas"]["HealthReadingRecord"] | components["schemas"]["InjuryRecord"] | components["schemas"]["PartnerRecord"] | components["schemas"]["ProfileRecord"] | components["schemas"]["RouteRecord"] | components["schemas"]["TrainingSessionRecord"] | components["schemas"]["SessionShareRecord"] | components["schemas"]["SkillRecord"] | components["schemas"]["SyncStatusRecord"] | components["schemas"]["TemplateRecord"] | components["schemas"]["WeighInRecord"])[];
        };
        /** PushResponse */
        PushResponse: {
            /** Results */
            results: components["schemas"]["WriteResult"][];
        };
        /** ReactionCount */
        ReactionCount: {
            emoji: components["schemas"]["ReactionEmoji"];
            /** Count */
            count: number;
            /** Isown */
            isOwn: boolean;
        };
        /**
         * ReactionEmoji
         * @enum {string}
         */
        ReactionEmoji: "🔥" | "👊" | "👏" | "💪" | "🥋";
        /** ReactionRequest */
        ReactionRequest: {
            emoji: components["schemas"]["ReactionEmoji"];
        };
        /** Round */
        Round: {
            /** Worksec */
            workSec: number;
            /** Restsec */
            restSec: number;
            /** Avghr */
            avgHr: number | null;
        };
        /**
         * Route
         * @description The track of the session with the same id.
         */
        Route: {
            /**
             * Startat
             * Format: date-time
             */
            startAt: string;
            /**
             * Points
             * @description Latitude, longitude, elevation in metres and seconds since startAt.
             */
            points: [
                number,
                number,
                number | null,
                number | null
            ][];
        };
        /** RouteRecord */
        RouteRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "route";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["Route"] | null;
        };
        /** SessionExercise */
        SessionExercise: {
            /** Exerciseid */
            exerciseId: string;
            /**
             * Name
             * @description Shown when the exercise is missing from the catalogue.
             */
            name: string;
            kind: components["schemas"]["ExerciseKind"];
            /** Notes */
            notes: string;
            /** Sets */
            sets: components["schemas"]["StrengthSet"][];
        };
        /**
         * SessionShare
         * @description Makes the session with the same id visible to one gym.
         */
        SessionShare: {
            /**
             * Membershipid
             * Format: uuid
             * @description The share has no effect once this membership ends.
             */
            membershipId: string;
        };
        /** SessionShareRecord */
        SessionShareRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "sessionShare";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["SessionShare"] | null;
        };
        /**
         * SessionType
         * @enum {string}
         */
        SessionType: "class" | "drilling" | "sparring" | "pads" | "bag" | "open_mat" | "competition";
        /**
         * SharedSession
         * @description Everything that a gym sees of a session.
         */
        SharedSession: {
            discipline: components["schemas"]["Discipline"];
            /**
             * Activityname
             * @description Only for `other`, which it names.
             */
            activityName: string | null;
            /** Routinename */
            routineName: string | null;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /** Durationmin */
            durationMin: number;
            /** Distancem */
            distanceM: number | null;
            /** Roundcount */
            roundCount: number;
            /** Techniques */
            techniques: string[];
            /** Intensity */
            intensity: number | null;
            /** Load */
            load: number;
        };
        /** Skill */
        Skill: {
            /** Art */
            art: string;
            /** Name */
            name: string;
            /**
             * Formernames
             * @description Earlier names, which sessions and matches still hold.
             */
            formerNames: string[];
            /** Category */
            category: string;
            /** Levelhistory */
            levelHistory: components["schemas"]["SkillLevelChange"][];
            /** Notes */
            notes: string;
            /** Videourl */
            videoUrl: string | null;
            /** Isfocus */
            isFocus: boolean;
        };
        /** SkillLevelChange */
        SkillLevelChange: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Level */
            level: number;
        };
        /** SkillRecord */
        SkillRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "skill";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["Skill"] | null;
        };
        /** SparringNote */
        SparringNote: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Partnerid */
            partnerId: string | null;
            /**
             * Partnername
             * @description Shown when the partner record is missing.
             */
            partnerName: string;
            /** Roundcount */
            roundCount: number;
            /** Text */
            text: string;
            /**
             * Landed
             * @description One item for each time it landed.
             */
            landed: string[];
            /** Conceded */
            conceded: string[];
            /** Troublepositions */
            troublePositions: string[];
            /** Contactlevel */
            contactLevel: ("light" | "medium" | "hard") | null;
        };
        /**
         * SpokenSession
         * @description What the athlete said about one session. A missing or null field was not said.
         */
        SpokenSession: {
            discipline?: components["schemas"]["Discipline"] | null;
            /** Date */
            date?: string | null;
            /**
             * Starttime
             * @description HH:MM
             */
            startTime?: string | null;
            /** Durationmin */
            durationMin?: number | null;
            /** Intensity */
            intensity?: number | null;
            /**
             * Activityname
             * @description The sport of a team_sport or other.
             */
            activityName?: string | null;
            sessionType?: components["schemas"]["SessionType"] | null;
            attire?: components["schemas"]["Attire"] | null;
            /** Roundcount */
            roundCount?: number | null;
            /** Roundsec */
            roundSec?: number | null;
            /** Restsec */
            restSec?: number | null;
            /** Techniques */
            techniques?: string[] | null;
            /** Sparringnotes */
            sparringNotes?: components["schemas"]["DraftSparringNote"][] | null;
            /** Exercises */
            exercises?: components["schemas"]["DraftExercise"][] | null;
            /** Distancem */
            distanceM?: number | null;
            /** Notes */
            notes?: string | null;
        };
        /** Standing */
        Standing: {
            /**
             * Membershipid
             * Format: uuid
             */
            membershipId: string;
            /** Displayname */
            displayName: string;
            /**
             * Rank
             * @description Equal totals share a rank.
             */
            rank: number;
            /** Total */
            total: number;
        };
        /** StrengthSet */
        StrengthSet: {
            /** Reps */
            reps: number | null;
            /**
             * Weightkg
             * @description The assistance, for assisted exercises.
             */
            weightKg: number;
            /** Rpe */
            rpe: number | null;
            /** Iswarmup */
            isWarmup: boolean;
            /** Durationsec */
            durationSec: number | null;
            /** Distancem */
            distanceM: number | null;
        };
        /**
         * SyncStatus
         * @description The last health store run of one device.
         */
        SyncStatus: {
            /**
             * Kind
             * @constant
             */
            kind: "health";
            /**
             * Lastrunat
             * Format: date-time
             */
            lastRunAt: string;
            /** Lasterror */
            lastError: string | null;
        };
        /** SyncStatusRecord */
        SyncStatusRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "syncStatus";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["SyncStatus"] | null;
        };
        /** Template */
        Template: {
            /** Name */
            name: string;
            /** Items */
            items: components["schemas"]["TemplateItem"][];
        };
        /** TemplateItem */
        TemplateItem: {
            /** Exerciseid */
            exerciseId: string;
            /** Sets */
            sets: number;
            /** Reps */
            reps: number | null;
        };
        /** TemplateRecord */
        TemplateRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "template";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["Template"] | null;
        };
        /** TrainingSession */
        TrainingSession: {
            discipline: components["schemas"]["Discipline"];
            /**
             * Source
             * @enum {string}
             */
            source: "manual" | "voice" | "watch" | "health" | "csv_strava" | "csv_hevy" | "csv_strong" | "csv_fitbod" | "csv_garmin";
            /** Externalid */
            externalId: string | null;
            /**
             * Mergedids
             * @description Duplicates merged into this one.
             */
            mergedIds: string[];
            /**
             * Startat
             * Format: date-time
             */
            startAt: string;
            /**
             * Utcoffsetmin
             * @description Offset where it took place.
             */
            utcOffsetMin: number;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /** Durationmin */
            durationMin: number;
            /** Intensity */
            intensity: number | null;
            /** Load */
            load: number;
            /** Routinename */
            routineName: string | null;
            /**
             * Activityname
             * @description The sport of a team or other session.
             */
            activityName: string | null;
            /** Notes */
            notes: string;
            /** Tags */
            tags: string[];
            sessionType: components["schemas"]["SessionType"] | null;
            attire: components["schemas"]["Attire"] | null;
            /** Rounds */
            rounds: components["schemas"]["Round"][];
            /** Techniques */
            techniques: string[];
            /** Sparringnotes */
            sparringNotes: components["schemas"]["SparringNote"][];
            /** Competitionid */
            competitionId: string | null;
            /** Exercises */
            exercises: components["schemas"]["SessionExercise"][];
            /** Distancem */
            distanceM: number | null;
            distanceUnit: components["schemas"]["DistanceUnit"] | null;
            /**
             * Movingsec
             * @description Exact time, for pace.
             */
            movingSec: number | null;
            /** Intervals */
            intervals: components["schemas"]["IntervalBlock"][];
            /** Avghr */
            avgHr: number | null;
            /** Hrzonesec */
            hrZoneSec: number[] | null;
        };
        /** TrainingSessionRecord */
        TrainingSessionRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "session";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["TrainingSession"] | null;
        };
        /** ValidationIssue */
        ValidationIssue: {
            /** Path */
            path: (string | number)[];
            /** Message */
            message: string;
        };
        /** VerifyRequest */
        VerifyRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
        };
        /** WeighIn */
        WeighIn: {
            /**
             * Campid
             * Format: uuid
             */
            campId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Weightkg */
            weightKg: number;
        };
        /** WeighInRecord */
        WeighInRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "weighIn";
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * @description Unix time in milliseconds.
             */
            updatedAt: number;
            data: components["schemas"]["WeighIn"] | null;
        };
        /** WriteResult */
        WriteResult: {
            /** Type */
            type: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Status
             * @enum {string}
             */
            status: "applied" | "stale";
            /**
             * Current
             * @description The stored record, when stale.
             */
            current?: (components["schemas"]["AbsenceRecord"] | components["schemas"]["BeltRecord"] | components["schemas"]["CampRecord"] | components["schemas"]["CoachMessageRecord"] | components["schemas"]["CompetitionRecord"] | components["schemas"]["ExerciseRecord"] | components["schemas"]["HealthReadingRecord"] | components["schemas"]["InjuryRecord"] | components["schemas"]["PartnerRecord"] | components["schemas"]["ProfileRecord"] | components["schemas"]["RouteRecord"] | components["schemas"]["TrainingSessionRecord"] | components["schemas"]["SessionShareRecord"] | components["schemas"]["SkillRecord"] | components["schemas"]["SyncStatusRecord"] | components["schemas"]["TemplateRecord"] | components["schemas"]["WeighInRecord"]) | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Credentials"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    ask_coach: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CoachRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CoachReply"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    draft_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DraftRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SpokenSession"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_gym: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GymNameRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    join_gym: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JoinRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_current_gym: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentGymResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    rename_gym: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GymNameRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    replace_join_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    leave_gym: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                membership_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_feed_page: {
        parameters: {
            query?: {
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FeedPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_reaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                item_id: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReactionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_reaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                item_id: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_own_reactions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnReaction"][];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_challenge_weeks: {
        parameters: {
            query: {
                weekStart: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChallengeWeeks"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_challenge: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChallengeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    join_challenges: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChallengeEntryRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    leave_challenges: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthCheckResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pull_records: {
        parameters: {
            query?: {
                cursor?: number;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    push_records: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
