import accounts from "./accounts.json";
import app from "./app.json";
import battle from "./battle.json";
import board from "./board.json";
import bracket from "./bracket.json";
import common from "./common.json";
import community from "./community.json";
import events from "./events.json";
import me from "./me.json";
import moderation from "./moderation.json";
import notifications from "./notifications.json";
import settings from "./settings.json";
import shop from "./shop.json";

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
