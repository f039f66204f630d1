// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/ads/banner": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Ad Banner
         * @description Returns today's non-personalised creative, or null when there is none.
         */
        get: operations["getAdBanner"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Up */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Password Reset
         * @description Answers alike whether or not `email` has an account.
         */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reset Password
         * @description Signs out every device. An unknown, used or expired token gets `invalid_reset_token`.
         */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/2fa/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Two Factor
         * @description A wrong code gets `invalid_credentials`; a used or expired challenge, `session_expired`.
         */
        post: operations["verifyTwoFactor"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/articles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Articles
         * @description Lists the published articles with their Markdown bodies, newest first.
         */
        get: operations["listArticles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Support Directory
         * @description Lists the resources of `region`, then the international (`ZZ`) ones.
         *
         *     Without `region`, lists every region.
         */
        get: operations["getSupportDirectory"];
        put?: never;
        post?: never;
        delete?: never;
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
         * Get Health
         * @description Answers 200 if the database answers, otherwise 503.
         */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Delete Account */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Update Account */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/audio": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload Recording */
        post: operations["uploadRecording"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audio/purged": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Purged Recordings
         * @description The purged recordings of revived notes. A device that has one uploads it again.
         */
        get: operations["listPurgedRecordings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audio/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Recording Link
         * @description Answers 404 until the recording is uploaded and a note refers to it; 410 once purged.
         */
        get: operations["getRecordingLink"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Change Password
         * @description Signs out every other device.
         */
        post: operations["changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Sessions
         * @description The current device comes first, then the most recently active.
         */
        get: operations["listSessions"];
        put?: never;
        post?: never;
        /** Revoke Other Sessions */
        delete: operations["revokeOtherSessions"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Session */
        delete: operations["revokeSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/2fa": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Two Factor Status */
        get: operations["getTwoFactorStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/2fa/setup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start Two Factor Setup */
        post: operations["startTwoFactorSetup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/2fa/enable": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Enable Two Factor */
        post: operations["enableTwoFactor"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/2fa/recovery-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Regenerate Recovery Codes */
        post: operations["regenerateRecoveryCodes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/2fa/disable": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Disable Two Factor */
        post: operations["disableTwoFactor"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checkins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pull Check Ins */
        get: operations["pullCheckIns"];
        /** Push Check Ins */
        put: operations["pushCheckIns"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start Export */
        post: operations["startExport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/export/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Export */
        get: operations["getExport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friends": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Friends */
        get: operations["listFriends"];
        put?: never;
        /** Send Friend Request */
        post: operations["sendFriendRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friends/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search Users
         * @description `query` is two or more characters of a name, a whole name, or `name#tag`.
         */
        get: operations["searchUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friends/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Blocked Users */
        get: operations["listBlockedUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friends/blocks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Block User
         * @description Also ends a friendship or request between the two users.
         */
        put: operations["blockUser"];
        post?: never;
        /** Unblock User */
        delete: operations["unblockUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friends/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Friend Request */
        post: operations["acceptFriendRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friends/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline Friend Request */
        post: operations["declineFriendRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friends/{id}": {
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
         * Remove Friend
         * @description Removes a friend, or cancels an outgoing request.
         */
        delete: operations["removeFriend"];
        options?: never;
        head?: never;
        /** Update Friend */
        patch: operations["updateFriend"];
        trace?: never;
    };
    "/habits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pull Habits */
        get: operations["pullHabits"];
        /** Push Habits */
        put: operations["pushHabits"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/habitlogs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pull Habit Logs */
        get: operations["pullHabitLogs"];
        /** Push Habit Logs */
        put: operations["pushHabitLogs"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/insights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Insights */
        get: operations["listInsights"];
        /** Replace Insights */
        put: operations["replaceInsights"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pull Notes */
        get: operations["pullNotes"];
        /** Push Notes */
        put: operations["pushNotes"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Sync Status
         * @description The size of each collection, from which a new device computes first-sync progress.
         */
        get: operations["getSyncStatus"];
        put?: never;
        post?: never;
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
        /** AdBanner */
        AdBanner: {
            creative: components["schemas"]["AdCreative"] | null;
        };
        /** AdCreative */
        AdCreative: {
            /** Headline */
            headline: string;
            /**
             * Destination
             * @enum {string}
             */
            destination: "reading" | "habits" | "reminders" | "report";
        };
        /** Article */
        Article: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /** Summary */
            summary: string;
            /** Body */
            body: string;
            /** Areas */
            areas: string[];
            /** Sourcenote */
            sourceNote: string;
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
        };
        /** ArticleList */
        ArticleList: {
            /** Articles */
            articles: components["schemas"]["Article"][];
        };
        /**
         * BothFactorsRequest
         * @description `code` is a 6-digit authenticator code or a recovery code.
         */
        BothFactorsRequest: {
            /** Password */
            password: string;
            /** Code */
            code: string;
        };
        /** ChangePasswordRequest */
        ChangePasswordRequest: {
            /** Currentpassword */
            currentPassword: string;
            /** Newpassword */
            newPassword: string;
        };
        /** CheckInBatch */
        CheckInBatch: {
            /** Records */
            records: (components["schemas"]["CheckInWrite"] | components["schemas"]["CheckInDeletion"])[];
        };
        /** CheckInBatchResult */
        CheckInBatchResult: {
            /**
             * Records
             * @description The stored record for each write, in order.
             */
            records: (components["schemas"]["CheckInRecord"] | components["schemas"]["CheckInTombstone"])[];
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** CheckInDeletion */
        CheckInDeletion: {
            /**
             * Writeid
             * Format: uuid
             */
            writeId: string;
            /** Baserevision */
            baseRevision?: number | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Deletedat
             * Format: date-time
             */
            deletedAt: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
        };
        /** CheckInPage */
        CheckInPage: {
            /**
             * Records
             * @description In ascending order of `revision`.
             */
            records: (components["schemas"]["CheckInRecord"] | components["schemas"]["CheckInTombstone"])[];
            /** Hasmore */
            hasMore: boolean;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** CheckInRecord */
        CheckInRecord: {
            /** Revision */
            revision: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "quick" | "full" | "imported";
            /** Mood */
            mood: (1 | 2 | 3 | 4 | 5) | null;
            /** Sleephours */
            sleepHours: number | null;
            /** Sleepquality */
            sleepQuality: (1 | 2 | 3 | 4 | 5) | null;
            /** Energybalance */
            energyBalance: (1 | 2 | 3 | 4 | 5) | null;
            /** Calm */
            calm: (1 | 2 | 3 | 4 | 5) | null;
            /** Focus */
            focus: (1 | 2 | 3 | 4 | 5) | null;
            /** Connection */
            connection: (1 | 2 | 3 | 4 | 5) | null;
            /** Positivemoment */
            positiveMoment: boolean | null;
            /** Positivetext */
            positiveText: string | null;
            /** Stressors */
            stressors: string[];
            /** Note */
            note: string | null;
            /** Combinedscore */
            combinedScore: number | null;
            /** Supportrequested */
            supportRequested: boolean;
        };
        /** CheckInTombstone */
        CheckInTombstone: {
            /** Revision */
            revision: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Deletedat
             * Format: date-time
             */
            deletedAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
        };
        /**
         * CheckInWrite
         * @description All eight answers are required unless `kind` is `imported`.
         */
        CheckInWrite: {
            /**
             * Writeid
             * Format: uuid
             */
            writeId: string;
            /** Baserevision */
            baseRevision?: number | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt?: null;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "quick" | "full" | "imported";
            /** Mood */
            mood?: (1 | 2 | 3 | 4 | 5) | null;
            /** Sleephours */
            sleepHours?: number | null;
            /** Sleepquality */
            sleepQuality?: (1 | 2 | 3 | 4 | 5) | null;
            /** Energybalance */
            energyBalance?: (1 | 2 | 3 | 4 | 5) | null;
            /** Calm */
            calm?: (1 | 2 | 3 | 4 | 5) | null;
            /** Focus */
            focus?: (1 | 2 | 3 | 4 | 5) | null;
            /** Connection */
            connection?: (1 | 2 | 3 | 4 | 5) | null;
            /** Positivemoment */
            positiveMoment?: boolean | null;
            /** Positivetext */
            positiveText?: string | null;
            /** Stressors */
            stressors?: string[];
            /** Note */
            note?: string | null;
            /**
             * Supportrequested
             * @default false
             */
            supportRequested?: boolean;
        };
        /** CollectionStatus */
        CollectionStatus: {
            /**
             * Recordcount
             * @description Tombstones included, as in a full pull.
             */
            recordCount: number;
            /** Latestrevision */
            latestRevision: number;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Fields */
            fields?: components["schemas"]["FieldError"][];
        };
        /** ExportJob */
        ExportJob: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Status
             * @enum {string}
             */
            status: "pending" | "succeeded" | "failed";
            /**
             * Progress
             * @description From 0 to 1.
             */
            progress: number;
            /**
             * Url
             * @description A signed link to the file, once the job has succeeded.
             */
            url: string | null;
        };
        /** FieldError */
        FieldError: {
            /** Field */
            field: string;
            /** Message */
            message: string;
        };
        /** ForgotPasswordRequest */
        ForgotPasswordRequest: {
            /** Email */
            email: string;
        };
        /**
         * Friend
         * @description `streak` is null unless the friendship is accepted and both sharing flags are on.
         */
        Friend: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            /** Tag */
            tag: string;
            /**
             * State
             * @enum {string}
             */
            state: "incoming" | "outgoing" | "accepted";
            /** Sharestreak */
            shareStreak: boolean;
            /** Friendsharesstreak */
            friendSharesStreak: boolean;
            /** Streak */
            streak: number | null;
        };
        /** FriendList */
        FriendList: {
            /** Friends */
            friends: components["schemas"]["Friend"][];
        };
        /** FriendRequest */
        FriendRequest: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
        };
        /** FriendUpdate */
        FriendUpdate: {
            /** Sharestreak */
            shareStreak: boolean;
        };
        /** HabitBatch */
        HabitBatch: {
            /** Records */
            records: (components["schemas"]["HabitWrite"] | components["schemas"]["HabitDeletion"])[];
        };
        /** HabitBatchResult */
        HabitBatchResult: {
            /**
             * Records
             * @description The stored record for each write, in order.
             */
            records: (components["schemas"]["HabitRecord"] | components["schemas"]["HabitTombstone"])[];
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** HabitDeletion */
        HabitDeletion: {
            /**
             * Writeid
             * Format: uuid
             */
            writeId: string;
            /** Baserevision */
            baseRevision?: number | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Deletedat
             * Format: date-time
             */
            deletedAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** HabitLogBatch */
        HabitLogBatch: {
            /** Records */
            records: (components["schemas"]["HabitLogWrite"] | components["schemas"]["HabitLogDeletion"])[];
        };
        /** HabitLogBatchResult */
        HabitLogBatchResult: {
            /**
             * Records
             * @description The stored record for each write, in order.
             */
            records: (components["schemas"]["HabitLogRecord"] | components["schemas"]["HabitLogTombstone"])[];
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** HabitLogDeletion */
        HabitLogDeletion: {
            /**
             * Writeid
             * Format: uuid
             */
            writeId: string;
            /** Baserevision */
            baseRevision?: number | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Deletedat
             * Format: date-time
             */
            deletedAt: string;
            /**
             * Habitid
             * Format: uuid
             */
            habitId: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
        };
        /** HabitLogPage */
        HabitLogPage: {
            /**
             * Records
             * @description In ascending order of `revision`.
             */
            records: (components["schemas"]["HabitLogRecord"] | components["schemas"]["HabitLogTombstone"])[];
            /** Hasmore */
            hasMore: boolean;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** HabitLogRecord */
        HabitLogRecord: {
            /** Revision */
            revision: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Habitid
             * Format: uuid
             */
            habitId: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /** Done */
            done: boolean;
        };
        /** HabitLogTombstone */
        HabitLogTombstone: {
            /** Revision */
            revision: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Deletedat
             * Format: date-time
             */
            deletedAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Habitid
             * Format: uuid
             */
            habitId: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
        };
        /** HabitLogWrite */
        HabitLogWrite: {
            /**
             * Writeid
             * Format: uuid
             */
            writeId: string;
            /** Baserevision */
            baseRevision?: number | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt?: null;
            /**
             * Habitid
             * Format: uuid
             */
            habitId: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /** Done */
            done: boolean;
        };
        /** HabitPage */
        HabitPage: {
            /**
             * Records
             * @description In ascending order of `revision`.
             */
            records: (components["schemas"]["HabitRecord"] | components["schemas"]["HabitTombstone"])[];
            /** Hasmore */
            hasMore: boolean;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** HabitRecord */
        HabitRecord: {
            /** Revision */
            revision: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Type
             * @enum {string}
             */
            type: "build" | "reduce" | "observe";
            /** Archivedat */
            archivedAt: string | null;
            /** Archived */
            readonly archived: boolean;
        };
        /** HabitTombstone */
        HabitTombstone: {
            /** Revision */
            revision: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Deletedat
             * Format: date-time
             */
            deletedAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** HabitWrite */
        HabitWrite: {
            /**
             * Writeid
             * Format: uuid
             */
            writeId: string;
            /** Baserevision */
            baseRevision?: number | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt?: null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Type
             * @enum {string}
             */
            type: "build" | "reduce" | "observe";
            /** Archivedat */
            archivedAt?: string | null;
        };
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** InsightList */
        InsightList: {
            /** Insights */
            insights: components["schemas"]["InsightRecord"][];
        };
        /** InsightRecord */
        InsightRecord: {
            /**
             * Area
             * @enum {string}
             */
            area: "mood" | "sleepQuality" | "energyBalance" | "calm" | "focus" | "connection";
            /**
             * Predictor
             * @description `sleepHours`, `positiveMoment` or `habit:<id>`.
             */
            predictor: string;
            /** Paircount */
            pairCount: number;
            /** Meandifference */
            meanDifference: number;
            /**
             * Evidencelevel
             * @enum {string}
             */
            evidenceLevel: "early" | "consistent";
            /**
             * Computedat
             * Format: date-time
             */
            computedAt: string;
        };
        /** InsightReplacement */
        InsightReplacement: {
            /** Insights */
            insights: components["schemas"]["InsightWrite"][];
        };
        /** InsightWrite */
        InsightWrite: {
            /**
             * Area
             * @enum {string}
             */
            area: "mood" | "sleepQuality" | "energyBalance" | "calm" | "focus" | "connection";
            /**
             * Predictor
             * @description `sleepHours`, `positiveMoment` or `habit:<id>`.
             */
            predictor: string;
            /** Paircount */
            pairCount: number;
            /** Meandifference */
            meanDifference: number;
            /**
             * Evidencelevel
             * @enum {string}
             */
            evidenceLevel: "early" | "consistent";
        };
        /** NoteBatch */
        NoteBatch: {
            /** Records */
            records: (components["schemas"]["NoteWrite"] | components["schemas"]["NoteDeletion"])[];
        };
        /** NoteBatchResult */
        NoteBatchResult: {
            /**
             * Records
             * @description The stored record for each write, in order.
             */
            records: (components["schemas"]["NoteRecord"] | components["schemas"]["NoteTombstone"])[];
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** NoteDeletion */
        NoteDeletion: {
            /**
             * Writeid
             * Format: uuid
             */
            writeId: string;
            /** Baserevision */
            baseRevision?: number | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Deletedat
             * Format: date-time
             */
            deletedAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** NotePage */
        NotePage: {
            /**
             * Records
             * @description In ascending order of `revision`.
             */
            records: (components["schemas"]["NoteRecord"] | components["schemas"]["NoteTombstone"])[];
            /** Hasmore */
            hasMore: boolean;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** NoteRecord */
        NoteRecord: {
            /** Revision */
            revision: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /** Title */
            title: string | null;
            /** Body */
            body: string;
            /** Audiokey */
            audioKey: string | null;
            /** Audioseconds */
            audioSeconds: number | null;
        };
        /** NoteTombstone */
        NoteTombstone: {
            /** Revision */
            revision: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Deletedat
             * Format: date-time
             */
            deletedAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** NoteWrite */
        NoteWrite: {
            /**
             * Writeid
             * Format: uuid
             */
            writeId: string;
            /** Baserevision */
            baseRevision?: number | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt?: null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /** Title */
            title?: string | null;
            /** Body */
            body: string;
            /** Audiokey */
            audioKey?: string | null;
            /** Audioseconds */
            audioSeconds?: number | null;
        };
        /**
         * ProfileUpdate
         * @description A field that is absent or null keeps its value.
         */
        ProfileUpdate: {
            /** Displayname */
            displayName?: string | null;
            /** Region */
            region?: string | null;
            /** Timezone */
            timezone?: string | null;
            /** Isfindable */
            isFindable?: boolean | null;
            /** Disclaimeraccepted */
            disclaimerAccepted?: true | null;
        };
        /** PublicProfile */
        PublicProfile: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            /** Tag */
            tag: string;
        };
        /** PublicProfileList */
        PublicProfileList: {
            /** Users */
            users: components["schemas"]["PublicProfile"][];
        };
        /** PurgedRecordings */
        PurgedRecordings: {
            /** Audiokeys */
            audioKeys: string[];
        };
        /** RecordingLink */
        RecordingLink: {
            /**
             * Audiokey
             * Format: uuid
             */
            audioKey: string;
            /** Url */
            url: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** RecoveryCodeList */
        RecoveryCodeList: {
            /** Recoverycodes */
            recoveryCodes: string[];
        };
        /** ResetPasswordRequest */
        ResetPasswordRequest: {
            /** Token */
            token: string;
            /** Password */
            password: string;
        };
        /** SessionList */
        SessionList: {
            /** Sessions */
            sessions: components["schemas"]["SessionResponse"][];
        };
        /** SessionResponse */
        SessionResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Devicename */
            deviceName: string | null;
            /** Iscurrent */
            isCurrent: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Lastactiveat
             * Format: date-time
             */
            lastActiveAt: string;
        };
        /** SignInRequest */
        SignInRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
            /** Devicename */
            deviceName?: string | null;
        };
        /** SignUpRequest */
        SignUpRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
            /** Displayname */
            displayName: string;
            /** Region */
            region: string;
            /** Timezone */
            timezone: string;
            /**
             * Isfindable
             * @default true
             */
            isFindable?: boolean;
            /** Devicename */
            deviceName?: string | null;
        };
        /** SignedInResponse */
        SignedInResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["UserResponse"];
        };
        /** StoredRecording */
        StoredRecording: {
            /**
             * Audiokey
             * Format: uuid
             */
            audioKey: string;
        };
        /** SupportDirectory */
        SupportDirectory: {
            /** Emergencynumbers */
            emergencyNumbers: {
                [key: string]: string;
            };
            /** Resources */
            resources: components["schemas"]["SupportResource"][];
        };
        /** SupportResource */
        SupportResource: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Region */
            region: string;
            /** Name */
            name: string;
            /** Description */
            description: string;
            /**
             * Actiontype
             * @enum {string}
             */
            actionType: "call" | "text" | "web";
            /** Actionvalue */
            actionValue: string;
            /** Textkeyword */
            textKeyword?: string | null;
            /** Sortorder */
            sortOrder: number;
        };
        /** SyncStatus */
        SyncStatus: {
            checkIns: components["schemas"]["CollectionStatus"];
            notes: components["schemas"]["CollectionStatus"];
            habits: components["schemas"]["CollectionStatus"];
            habitLogs: components["schemas"]["CollectionStatus"];
        };
        /**
         * TwoFactorChallenge
         * @description Opens no data; `POST /auth/2fa/verify` exchanges it and a code for a session token.
         */
        TwoFactorChallenge: {
            /** Challengetoken */
            challengeToken: string;
        };
        /** TwoFactorSetup */
        TwoFactorSetup: {
            /** Secret */
            secret: string;
            /** Otpauthuri */
            otpauthUri: string;
        };
        /** TwoFactorStatus */
        TwoFactorStatus: {
            /** Isenabled */
            isEnabled: boolean;
            /** Recoverycodecount */
            recoveryCodeCount: number;
        };
        /** UserResponse */
        UserResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /** Tag */
            tag: string;
            /** Region */
            region: string;
            /** Timezone */
            timezone: string;
            /** Isfindable */
            isFindable: boolean;
            /** Disclaimeracceptedat */
            disclaimerAcceptedAt: string | null;
            /** Twofactorenabled */
            twoFactorEnabled: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * VerifyTwoFactorRequest
         * @description `code` is a 6-digit authenticator code or a recovery code.
         */
        VerifyTwoFactorRequest: {
            /** Challengetoken */
            challengeToken: string;
            /** Code */
            code: string;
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
    getAdBanner: {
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
                    "application/json": components["schemas"]["AdBanner"];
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
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignedInResponse"];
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
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignedInResponse"] | components["schemas"]["TwoFactorChallenge"];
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
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ForgotPasswordRequest"];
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
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetPasswordRequest"];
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
    verifyTwoFactor: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyTwoFactorRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignedInResponse"];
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
    listArticles: {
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
                    "application/json": components["schemas"]["ArticleList"];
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
    getSupportDirectory: {
        parameters: {
            query?: {
                region?: string | null;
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
                    "application/json": components["schemas"]["SupportDirectory"];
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
    getHealth: {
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
                    "application/json": components["schemas"]["Health"];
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
    getAccount: {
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
                    "application/json": components["schemas"]["UserResponse"];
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
    deleteAccount: {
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
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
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
    uploadRecording: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * Id
                     * Format: uuid
                     */
                    id: string;
                    /**
                     * File
                     * Format: binary
                     */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoredRecording"];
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
    listPurgedRecordings: {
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
                    "application/json": components["schemas"]["PurgedRecordings"];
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
    getRecordingLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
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
                    "application/json": components["schemas"]["RecordingLink"];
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
    signOut: {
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
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangePasswordRequest"];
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
    listSessions: {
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
                    "application/json": components["schemas"]["SessionList"];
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
    revokeOtherSessions: {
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
    revokeSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
    getTwoFactorStatus: {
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
                    "application/json": components["schemas"]["TwoFactorStatus"];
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
    startTwoFactorSetup: {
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
                    "application/json": components["schemas"]["TwoFactorSetup"];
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
    enableTwoFactor: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BothFactorsRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecoveryCodeList"];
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
    regenerateRecoveryCodes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BothFactorsRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecoveryCodeList"];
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
    disableTwoFactor: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BothFactorsRequest"];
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
    pullCheckIns: {
        parameters: {
            query?: {
                afterRevision?: number;
                limit?: number;
                /** @description Only records on or after this date. Habits ignore it. */
                fromDate?: string | null;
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
                    "application/json": components["schemas"]["CheckInPage"];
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
    pushCheckIns: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CheckInBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckInBatchResult"];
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
    startExport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExportJob"];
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
    getExport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
                    "application/json": components["schemas"]["ExportJob"];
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
    listFriends: {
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
                    "application/json": components["schemas"]["FriendList"];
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
    sendFriendRequest: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FriendRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Friend"];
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
    searchUsers: {
        parameters: {
            query: {
                query: string;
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
                    "application/json": components["schemas"]["PublicProfileList"];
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
    listBlockedUsers: {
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
                    "application/json": components["schemas"]["PublicProfileList"];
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
    blockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
    unblockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
    acceptFriendRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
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
                    "application/json": components["schemas"]["Friend"];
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
    declineFriendRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
    removeFriend: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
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
    updateFriend: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FriendUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Friend"];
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
    pullHabits: {
        parameters: {
            query?: {
                afterRevision?: number;
                limit?: number;
                /** @description Only records on or after this date. Habits ignore it. */
                fromDate?: string | null;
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
                    "application/json": components["schemas"]["HabitPage"];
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
    pushHabits: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HabitBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HabitBatchResult"];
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
    pullHabitLogs: {
        parameters: {
            query?: {
                afterRevision?: number;
                limit?: number;
                /** @description Only records on or after this date. Habits ignore it. */
                fromDate?: string | null;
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
                    "application/json": components["schemas"]["HabitLogPage"];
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
    pushHabitLogs: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HabitLogBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HabitLogBatchResult"];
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
    listInsights: {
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
                    "application/json": components["schemas"]["InsightList"];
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
    replaceInsights: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InsightReplacement"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InsightList"];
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
    pullNotes: {
        parameters: {
            query?: {
                afterRevision?: number;
                limit?: number;
                /** @description Only records on or after this date. Habits ignore it. */
                fromDate?: string | null;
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
                    "application/json": components["schemas"]["NotePage"];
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
    pushNotes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoteBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoteBatchResult"];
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
    getSyncStatus: {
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
                    "application/json": components["schemas"]["SyncStatus"];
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
