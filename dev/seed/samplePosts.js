const GREEN = "#B1D18A";
const TEAL = "#A0D0CB";
const BLUE = "#6DB8F2";
const GOLD = "#F5CD30";
const ORANGE = "#FF8A5B";
const PURPLE = "#CB8AFF";

/** `author` and the first item of each comment are keys of the sample players; `pictures` go to drawPicture. */
export const SAMPLE_POSTS = [
    {
        id: "seed-stamina-builds",
        author: "yuna",
        ageMinutes: 25,
        category: "mods",
        city: "TW-TXG",
        title: "Three stamina builds, timed",
        body: "The lowest tip won by 14 seconds.\n\nPurple, low ball tip: 2:41\nBlue, needle tip: 2:27\nGold, high ball tip: 2:19\n\nTen launches each, same launcher and same stadium. The needle wobbles first, but it recovers better after a hit.",
        pictures: [
            { scene: "studio", colors: [PURPLE], bladeCount: 6 },
            { scene: "studio", colors: [BLUE], bladeCount: 5 },
            { scene: "studio", colors: [GOLD], bladeCount: 7 },
        ],
        comments: [
            ["kai", "Does the low tip scrape on the slope?"],
            ["yuna", "Only if I launch at an angle. A flat launch is fine."],
            ["zhe", "數據很實用，週末來試試低軸！"],
        ],
    },
    {
        id: "seed-spare-launcher",
        author: "leo",
        ageMinutes: 130,
        category: "trade",
        city: "TW-TPE",
        title: "Spare launcher, barely used",
        body: "NT$350 with two ripcords. I can meet at Daan Park on Saturday, so you can try it first.",
        pictures: [{ scene: "launcher", colors: [TEAL, GREEN] }],
        comments: [
            ["dad", "請問是右迴旋的嗎？想買給小朋友。"],
            ["leo", "Yes, right spin. I'll bring it on Saturday."],
        ],
    },
    {
        id: "seed-winter-meetup",
        author: "staff",
        ageMinutes: 300,
        category: "official",
        city: "TW-TPE",
        title: "冬季交流日開放報名",
        body: "下週六下午一點，花博爭艷館見！現場有八座對戰盤、新手教學區和 32 人雙敗淘汰賽。\n\n請自備陀螺與發射器，未滿 12 歲請由家長陪同。",
        pictures: [
            { scene: "trophy", colors: [GOLD, GREEN] },
            { scene: "stadium", colors: [GREEN, TEAL] },
        ],
        comments: [["mei", "See you there! I'll bring a spare stadium."]],
    },
    {
        id: "seed-new-arrivals",
        author: "zhe",
        ageMinutes: 540,
        category: "showcase",
        city: "TW-TPE",
        title: "一月新品開箱，六顆全到齊",
        body: "排了兩小時終於收齊。橘色四刃實測 36.2 克，攻擊力最誇張；藍色八刃幾乎是圓的，持久很有看頭。",
        pictures: [
            { scene: "case", colors: [ORANGE, BLUE, GREEN, PURPLE, GOLD, TEAL] },
            { scene: "studio", colors: [ORANGE], bladeCount: 4 },
            { scene: "studio", colors: [BLUE], bladeCount: 8 },
            { scene: "studio", colors: [GREEN], bladeCount: 5 },
            { scene: "stadium", colors: [ORANGE, BLUE], bladeCount: 4 },
        ],
        comments: [
            ["an", "橘色那顆太帥了，哪裡還有貨？"],
            ["zhe", "地下街下週會再補一批。"],
        ],
    },
    {
        id: "seed-first-tournament",
        author: "mei",
        ageMinutes: 1500,
        category: "experience",
        city: "TW-TPE",
        title: "What my first tournament taught me",
        body: "I lost the first round by launching too hard, then won four in a row in the losers bracket. Aim for control first, bring a spare ripcord, and watch your next opponent's match.",
        pictures: [{ scene: "stadium", colors: [BLUE, ORANGE] }],
        comments: [["noa", "Just what I needed before my first battle. Thanks!"]],
    },
    {
        id: "seed-beginner-tips",
        author: "dad",
        ageMinutes: 2000,
        category: "experience",
        city: "TW-NWT",
        title: "陪孩子入坑三個月的心得",
        body: "一開始不用買太多，攻擊、防禦、持久各一顆就夠了。先練發射角度，比換零件有效得多。約戰時註明是新手，大家都很願意教。",
    },
    {
        id: "seed-collection-sale",
        author: "hao",
        ageMinutes: 3100,
        category: "trade",
        city: "TW-KHH",
        title: "收納盒含六顆陀螺，整組出清",
        body: "整組 1,500 元，零件都正常，高雄巨蛋站面交。",
        sold: true,
        pictures: [{ scene: "case", colors: [TEAL, GOLD, PURPLE] }],
    },
    {
        id: "seed-balance-tuning",
        author: "ting",
        ageMinutes: 4400,
        category: "mods",
        city: "TW-TNN",
        title: "不加零件，也能調好重心",
        body: "把固鎖轉 180 度再裝回去，兩個方向各測五次，留下晃動比較小的那一邊。我的持久型多轉了 9 秒。",
        pictures: [
            { scene: "studio", colors: [TEAL], bladeCount: 6 },
            { scene: "stadium", colors: [TEAL, PURPLE], bladeCount: 6 },
        ],
    },
];
