import fc from "fast-check";

import { parsePlayerNames } from "./parsePlayerNames.js";

const NAMES = ["Mei", "阿哲", "Kai Lin"];

test.each([
    ["lines", "Mei\n阿哲\nKai Lin"],
    [
        "Windows lines, a byte order mark and blank rows",
        "\uFEFFMei\r\n\r\n 阿哲\u3000\r\n\t\r\nKai\u00A0Lin\r\n",
    ],
    ["tabs", "Mei\t阿哲\tKai Lin\n"],
    ["commas", "Mei, 阿哲,, Kai Lin,"],
    ["Chinese punctuation", "Mei，阿哲、Kai Lin"],
    ["lines that end in commas", "Mei,\n阿哲，\nKai Lin"],
    ["typed list numbers", "1. Mei\n2)阿哲\n(3) Kai Lin"],
    ["full-width list numbers", "１．Mei\n２、阿哲\n③Kai Lin"],
    ["numbers and spaces", "1 Mei\n2 - 阿哲\n3 Kai Lin"],
    ["a sign-up list with unfilled numbers", "1.Mei\n2.阿哲\n3.Kai Lin\n4.\n5."],
    ["bullets", "- Mei\n• 阿哲\n* Kai Lin"],
    ["list numbers on one line", "1. Mei, 2. 阿哲, 3. Kai Lin"],
    ["number cells on one line", "1、Mei、2、阿哲、3、Kai Lin"],
    ["a spreadsheet's number column", "3\tMei\n1\t阿哲\n2\tKai Lin\n4\t"],
    ["a spreadsheet's heading row", "編號\t姓名\n1\tMei\n2\t阿哲\n3\tKai Lin"],
    ["a titled sheet with further columns", "Cup\n\tName\tPaid\n\tMei\tyes\n\t阿哲\n\tKai Lin\tno"],
    ["an unknown heading beside the number heading", "#,Blader\n1.0,Mei\n2.0,阿哲\n3.0,Kai Lin"],
    ["a list in a code fence", "```text\nMei\n阿哲\nKai Lin\n```"],
    ["a column with its heading", "Name\nMei\n阿哲\nKai Lin"],
    ["empty columns", "\t1\tMei\t\n\t2\t阿哲\t\n\t3\tKai\tLin"],
    ["quoted comma-separated rows", '"1","Mei"\n"2","阿哲"\n"3","Kai Lin"'],
])("reads %s", (_, text) => {
    expect(parsePlayerNames(text)).toEqual(NAMES);
});

test.each([
    ["commas inside lines", ["Chen, Mei", "Lin, Kai"]],
    ["names that start with digits", ["2Fast", "007", "50 Cent", "21 Savage", "1.5倍速"]],
    ["names that are numbers", ["1", "2", "3", "4"]],
    ["a later name that reads like a heading", ["Mei", "Name", "Kai"]],
    ["equal names", ["小明", "小明"]],
    ["markup and formulas", ["<script>alert(1);</script>", "=1+1", "-_-", "#1fan"]],
    ["emoji", ["👨‍👩‍👧 Team", "😈"]],
])("keeps %s", (_, names) => {
    expect(parsePlayerNames(names.join("\n"))).toEqual(names);
});

test("a quoted name on a single line keeps its comma", () => {
    expect(parsePlayerNames('"Chen, Mei",Kai')).toEqual(["Chen, Mei", "Kai"]);
});

test("blank text has no names", () => {
    expect(parsePlayerNames(" \n\t, \n")).toEqual([]);
});

test("any text gives trimmed, single-line, non-empty names", () => {
    const texts = fc.string({ unit: fc.constantFrom(...'12.,、，"() \t\n\r\u200Ba哲-') });
    fc.assert(
        fc.property(texts, (text) => parsePlayerNames(text).every((name) => /^\S(.*\S)?$/.test(name))),
        { seed: 1, numRuns: 1000 },
    );
});
