// Preloaded into the Firebase CLI. With --inspect-functions it names each request's function in a separate IPC
// message. On a reused connection the request can overtake that message, and then runs the previous function.
import http from "node:http";

http.globalAgent = new http.Agent({ keepAlive: false });
