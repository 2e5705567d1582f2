export default {
    name: "Spinward",
    slug: "spinward",
    version: "1.0.0",
    scheme: "spinward",
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: "#12140E",
};
