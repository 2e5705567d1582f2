/** The pages in English. In a section's `content`, a string is a paragraph and an array is a list. */
export const en = {
    home: {
        title: "Find a rival. Battle in person. Keep score.",
        introduction: "Spinward helps spinning-top players arrange battles, score them and run tournaments.",
        sections: [
            {
                heading: "Bring your own top and arena",
                content: [
                    [
                        "Post or accept a challenge in your city.",
                        "Pair by QR code and record every finish.",
                        "Run tournaments and double-elimination brackets for 4 to 256 players.",
                        "Share builds and trade parts with the community.",
                    ],
                ],
            },
        ],
    },
    privacy: {
        title: "Privacy policy",
        introduction:
            "Effective 10 January 2027. {operatorName} runs Spinward and is responsible for your personal data.",
        sections: [
            {
                heading: "What we store",
                content: [
                    [
                        "Sign-in: your email address and a hash of your password. With LINE, Apple or Google, we keep a hash of the identifier they give us and a token to disconnect Spinward later. We don't ask them for your name, photo, contacts or email address.",
                        "Profile: your nickname, home city, star coins, title and battle statistics.",
                        "Account: your invite code, who invited you, your red diamonds and their history, any role or suspension, and when you accepted the terms.",
                        "Content: your challenges, comments, posts, photos, tournaments and brackets, including the player names you enter. Photos are re-saved on your phone before upload, without their location data.",
                        "Battles: your opponents, stakes and every recorded finish.",
                        "Safety: the reports you send, a copy of any content of yours that is reported, the players you block, and short-lived counters that limit spam.",
                        "Notifications about accepts, withdrawals, comments and moderation.",
                        "Purchases: the store's transaction ID and the pack. We never see your payment details.",
                    ],
                    "We don't collect your location. The camera only reads QR codes, on your phone. The app has no advertising, analytics or tracking, and these pages set no cookies.",
                ],
            },
            {
                heading: "Why we store it",
                content: [
                    "To sign you in, run the features you use, deliver purchases and keep the community safe. We don't sell your data or use it for marketing. An account needs a sign-in method, a nickname and a city; everything else is your choice.",
                ],
            },
            {
                heading: "Who can see it",
                content: [
                    [
                        "Signed-in players see your profile, challenges, posts and comments.",
                        "Only you and your opponent see a battle's details. Only its organiser and entrants see a tournament.",
                        "Anyone who has the link can see a bracket or a photo.",
                        "Moderators see reports and the reported content.",
                        "Other players never see your email address, red diamonds, invite code or block list.",
                    ],
                ],
            },
            {
                heading: "Where it is kept",
                content: [
                    "The database and server run on Google Firebase in Taiwan. Firebase Authentication processes sign-in data in the United States. Photos are on our own file server. These systems log IP addresses for security; our own logs hold no email addresses, nicknames or content. We disclose data to others only when the law requires it.",
                    "On your phone, your session and account details are encrypted in the keychain. Lists, drafts and unsent scores are saved in the app's storage for offline use. Signing out removes all of these; only a purchase that is still undelivered stays in the keychain.",
                ],
            },
            {
                heading: "How long we keep it",
                content: [
                    "Until you delete it or your account. A reported copy stays until you delete your account, and an uploaded photo that you never use is deleted after 24 hours. After account deletion we keep only a random account ID with the date of deletion, past battle and tournament results under “Deleted player”, the names and prizes of tournaments you published, and store transaction IDs that are no longer linked to you, so that a purchase can't be credited twice.",
                ],
            },
            {
                heading: "Your rights",
                content: [
                    "You can edit your profile and delete your account in Settings. Under Taiwan's Personal Data Protection Act you can also ask to see, copy, correct or delete your data, or to stop its use. Write to {supportEmail}.",
                    "Spinward is not for children under 13. If you believe a child has an account, tell us and we will delete it.",
                ],
            },
        ],
    },
    terms: {
        title: "Terms of use",
        introduction:
            "Effective 10 January 2027. These terms are between you and {operatorName}, which runs Spinward.",
        sections: [
            {
                heading: "Your account",
                content: [
                    "You must be at least 13. If you are under 18, you need a parent's or guardian's permission. Keep your sign-in to yourself: you are responsible for what your account does.",
                ],
            },
            {
                heading: "Meeting in person",
                content: [
                    "Battles and trades happen between players, who bring their own tops and arena. We don't check players, goods, events or prizes, and we are not a party to any trade. Meet in public places, and bring an adult if you are under 18.",
                ],
            },
            {
                heading: "Star coins, tokens and red diamonds",
                content: [
                    [
                        "Star coins and tournament tokens only keep score. They can never be bought, converted or cashed out.",
                        "Red diamonds are sold through the app stores and pay for publishing posts and tournaments. They don't expire and can't be transferred. Refunds follow the store's rules.",
                        "Diamonds spent on something that is later deleted or hidden are not returned. Deleting your account removes every balance.",
                        "Organisers alone are responsible for their tournaments and prizes. Apple and Google don't sponsor them and are not involved.",
                    ],
                ],
            },
            {
                heading: "What is not allowed",
                content: [
                    "We have no tolerance for objectionable content or abusive users. You must not post or take part in:",
                    [
                        "Harassment, threats, hate speech or impersonation.",
                        "Sexual or violent content.",
                        "Gambling for money or goods, scams, spam, or counterfeit or illegal goods.",
                        "Sharing other people's personal data or work without permission.",
                        "False scores, extra accounts to collect coins, or interference with the service.",
                    ],
                ],
            },
            {
                heading: "Child safety",
                content: [
                    "Child sexual abuse and exploitation, including grooming and any sexual content that involves minors, is forbidden. We remove it, suspend the account and report it to the authorities. Report it in the app or to our child safety contact, {supportEmail}.",
                ],
            },
            {
                heading: "Your content and moderation",
                content: [
                    "What you post stays yours. You allow us to store and show it in Spinward until you delete it.",
                    "You can report content and players, and block players. We aim to review reports within 24 hours, and may hide content or suspend an account. A suspended account can still read and can be deleted. To appeal, write to {supportEmail}.",
                ],
            },
            {
                heading: "The service",
                content: [
                    "Spinward is provided as it is, and may change or be interrupted. As far as the law allows, we are not liable for what players do or for indirect loss. We publish changes to these terms on this page. The law of Taiwan applies, without limiting your rights as a consumer.",
                ],
            },
        ],
    },
    support: {
        title: "Support",
        introduction:
            "Write to {supportEmail} with your nickname and the app version shown in Settings. Never send your password.",
        sections: [
            {
                heading: "I can't sign in",
                content: [
                    "Use the method you registered with: email, LINE, Apple and Google each have a separate account. For a lost password, tap “Forgot password?” on the sign-in screen.",
                ],
            },
            {
                heading: "Someone is abusive",
                content: [
                    "Open the menu on their post, comment, challenge or profile to report or block them. If anyone is in danger, call the police on 110 first.",
                ],
            },
            {
                heading: "My red diamonds didn't arrive",
                content: [
                    "Restart the app with a connection, and it delivers the purchase again. If they are still missing, send us the store's receipt.",
                ],
            },
        ],
    },
    deletion: {
        title: "Delete your account",
        introduction: "Deletion is permanent and takes effect at once.",
        sections: [
            {
                heading: "In the app",
                content: ["Open Me, then Settings, then Delete account, and type DELETE."],
            },
            {
                heading: "Without the app",
                content: [
                    "Write to {supportEmail} from your account's email address. If you sign in with LINE, Apple or Google, give your nickname, and we will ask you to confirm that the account is yours. We complete requests within 30 days.",
                ],
            },
            {
                heading: "What is deleted",
                content: [
                    "Your sign-in, profile, balances, challenges, posts, comments, photos, brackets, notifications and block list. An active battle ends. Your tournaments are finished and lose their poster and description. We ask LINE, Apple or Google to disconnect Spinward; you can check this in that account's connected apps.",
                ],
            },
            {
                heading: "What stays",
                content: [
                    "Past battle and tournament results, under “Deleted player”; the names and prizes of tournaments you published; and store transaction IDs that are no longer linked to you.",
                ],
            },
        ],
    },
    notFound: {
        title: "Page not found",
        introduction: "This link is incomplete or no longer exists. Check that you copied all of it.",
        sections: [],
    },
    codeLinks: {
        battle: {
            title: "You're challenged to a battle",
            instructions: "Or open Spinward, tap Battle, then Join, and type this code. It lasts 10 minutes.",
        },
        invite: {
            title: "A friend invites you to Spinward",
            instructions: "Enter this invite code when you create your account.",
        },
        tournament: {
            title: "You're invited to a tournament",
            instructions: "Or open Spinward, tap Events, then Join by code, and type this code.",
        },
    },
    openApp: "Open in Spinward",
    getApp: "Get the app",
    deletionLink: "How to delete your account",
};
