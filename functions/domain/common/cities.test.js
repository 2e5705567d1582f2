import { CITY_CODES, searchCities } from "./cities.js";

test.each(["台中", "臺中市", "TAICHUNG", " Taichung City "])("%j finds Taichung", (searchText) => {
    expect(searchCities(searchText)).toEqual(["TW-TXG"]);
});

test("an empty search lists every city", () => {
    expect(searchCities("")).toEqual(CITY_CODES);
});

test("a search stays matched while the word City is half typed", () => {
    expect(searchCities("Hsinchu Ci")).toEqual(["TW-HSZ"]);
});
