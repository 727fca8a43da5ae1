import { chatLimits } from "@orbit/contract/api/chat";
import { moderationLimits } from "@orbit/contract/api/moderation";
import { profileLimits } from "@orbit/contract/api/profiles";
import { DAY } from "@orbit/contract/time";

export const defaultTerms = `
Orbit helps you meet people through the people you know. It is free. These terms are between you and
the operator of this server, who is named below.

# Who can join

You must be ${profileLimits.minAge} or older. Use your own first name and photos of yourself, and
keep one account. You are responsible for what is done from it.

# How to treat people

Take no for an answer. Do not harass, threaten or demean anyone, or try to reach someone who has
blocked you.

Do not send spam or scams, pretend to be someone else, or share anything unlawful. Keep sexual and
violent pictures off your profile, and never send them to someone who has not asked.

What people show you here is for you. Do not publish it, or collect it with a program.

# What you share

Your photos and words stay yours. You allow the operator to store them and show them to the people
you choose, so that the service works.

# Moderation

You can block or report anyone you meet here. Moderators may warn a member, remove a photo, or
suspend an account for a time or for good. A suspended member is told why, can appeal once, and can
still download their data or delete their account.

# Staying safe

Nobody's identity or background is checked. Meet in public the first time, and tell a friend where
you are going. Moderators are not an emergency service: if someone is in danger, call your local
emergency number.

# Leaving, and the limits of this service

You can delete your account at any time in Settings. The service comes as it is, with no promise
that it is always available, and the operator may change these terms or close it. Nothing here takes
away rights that the law gives you.
`;

export const defaultPrivacyNotice = `
The operator of this server, who is named below, holds your data and uses it only to run the service
and keep it safe. There are no adverts or trackers, and nothing is sold.

# What is stored

Your profile and photos, your birth date, your requests, connections and messages, your blocks and
reports, your signed-in devices, and your email if you use one. Your location is turned into a city
on your device, and only the city is stored.

# Your number and your contacts

Contacts' numbers and emails are hashed on your device, and their names never leave it. The server
hashes them again with a secret key, and stores your own number the same way. This protects a
database that leaks without its key. It does not hide a number from the operator.

# Who sees what

Your profile is shown only to your connections, their connections, people you ask or are introduced
to, and people who have your number or email if you let them find you. You choose who sees each
optional detail. Others see your age, never your birth date, number or email.

Messages are not end-to-end encrypted, so the operator could read them. Moderators see only what a
report holds: the profile as the reporter saw it, the last ${moderationLimits.evidenceMessages}
messages between the two, and any that the person reported has lately unsent. Nobody is told who reported them.

Where the operator uses them, hosting, text message, mail and push notification providers handle
what they need to do their part.

# How long it is kept

Deleting your account removes your profile, photos, contacts and requests at once. People you wrote
to keep those messages, from "Deleted user", and your first name stays in the lists of anyone who
blocked you or lost touch with you earlier. Chat photos and notes from your last
${moderationLimits.recentlySentMs / DAY} days are held for ${chatLimits.unsentKeptDays} more, and are
shown only to a moderator, if the person you sent them to reports you. A report is kept until
${moderationLimits.reportKeptMs / DAY} days after it is closed, and the log of moderators' actions
for ${moderationLimits.actionKeptMs / (365 * DAY)} years.

The hash of your number and email is kept for a year, so that blocks and suspensions still hold if
you sign up again. The operator's backups may hold your data until they are replaced.

# Your choices

In Settings you can edit your profile, choose who finds you, remove your contacts, download all your
data and delete your account. Write to the operator about anything else. You can also complain to
your local data protection authority.
`;
