import type { Schemas } from './records';

export type ChallengeMetric = Schemas['ChallengeMetric'];
export type FeedEntry = Schemas['FeedEntry'];
export type FeedPage = Schemas['FeedPage'];
export type Gym = Schemas['GymDetails'];
export type GymMember = Schemas['GymMember'];
export type Leaderboard = Schemas['Leaderboard'];
export type ReactionCount = Schemas['ReactionCount'];
export type ReactionEmoji = Schemas['ReactionEmoji'];
export type SharedSession = Schemas['SharedSession'];
export type Standing = Schemas['Standing'];
