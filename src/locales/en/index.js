import accounts from "./accounts.json" with { type: "json" };
import app from "./app.json" with { type: "json" };
import battle from "./battle.json" with { type: "json" };
import board from "./board.json" with { type: "json" };
import bracket from "./bracket.json" with { type: "json" };
import common from "./common.json" with { type: "json" };
import community from "./community.json" with { type: "json" };
import events from "./events.json" with { type: "json" };
import me from "./me.json" with { type: "json" };
import moderation from "./moderation.json" with { type: "json" };
import notifications from "./notifications.json" with { type: "json" };
import settings from "./settings.json" with { type: "json" };
import shop from "./shop.json" with { type: "json" };

export default {
    accounts,
    app,
    battle,
    board,
    bracket,
    common,
    community,
    events,
    me,
    moderation,
    notifications,
    settings,
    shop,
};
