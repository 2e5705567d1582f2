import { normalizeText } from "../common/text.js";

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// A quoted spreadsheet cell, or a run of characters up to the next separator.
const INLINE_CELL = / *"(?:[^"]|"")*" *(?=[\t,，、]|$)|[^\t,，、]+/g;
const QUOTED_CELL = /^"((?:[^"]|"")*)"$/;
// Empty cells, or the code fence around a list copied from a chat.
const BLANK_ROW = /^(?:[\s,，、;"]*|```\w*)$/;
const EMPTY_EDGE_CELLS = /^[\s,，、]+|[\s,，、]{1,200}$/g;

// "1. ", "1)", "(1)", "1、", "#1 ", "①", or a bullet. "1.5" and "1:0" are not markers.
const LIST_MARKER =
    /^(?:[(（]?[\d０-９]{1,3}[)）]|[\d０-９]{1,3}(?:[.．。:：](?![\d０-９])|、)|[#＃][\d０-９]{1,3}[.:]?\s|[①-⑳]|[•・●▪]|[-*–]\s)\s*/;
// A number that is a list number only when most rows have one: "1<tab>Mei", "1,Mei", "1.007".
const NUMBER_COLUMN = /^"?([\d０-９]{1,4})(?:\.0(?=[\t,;]))?"? *[\t,，;.．]/;
// "1 Mei" or "1 - Mei". A name can start like this too, so the numbers must also count up from 1.
const SPACED_NUMBER = /^([\d０-９]{1,3})(?:\s*[-–]|\s)/;

const NAME_HEADING =
    /^(?:(?:player |nick|full )?names?|players|entrants?|participants?|姓名|名字|暱稱|選手(?:姓名|名稱)?|參賽者|名單)[:：]?$/i;
const NUMBER_HEADING = /^(?:#|no\.?|number|seed|id|編號|序號|號碼|種子)[\t,，;]/i;
const MAX_HEADING_INDEX = 4;

function cleanCell(cell) {
    const text = normalizeText(cell);
    return QUOTED_CELL.exec(text)?.[1].replace(/""/g, '"').trim() ?? text;
}

function parseListNumber(text) {
    return Number(text.normalize("NFKC"));
}

/** Splits a spreadsheet row into cells. A separator inside a quoted cell stays. */
function splitCells(row, separator) {
    const cellPattern = new RegExp(`${separator}( *"(?:[^"]|"")*"|[^${separator}]*)`, "g");
    return Array.from(`${separator}${row}`.matchAll(cellPattern), ([, cell]) => cleanCell(cell));
}

/**
 * Returns the cells under a heading such as "Name", or null when `lines` have no such heading. Title rows may
 * precede a heading of several columns; a lone heading counts only in the first line, since a player may be so named.
 */
function readNameColumn(lines) {
    for (const [headingIndex, line] of lines.slice(0, MAX_HEADING_INDEX + 1).entries()) {
        const separator = /[\t,，;]/.exec(line)?.[0] ?? "\t";
        const headings = splitCells(line, separator);
        const columnIndex = headings.findIndex((heading) => NAME_HEADING.test(heading));
        if (columnIndex >= 0 && (headingIndex === 0 || headings.length > 1)) {
            return lines.slice(headingIndex + 1).map((row) => splitCells(row, separator)[columnIndex] ?? "");
        }
    }
    return null;
}

/** Returns the pattern of the unmarked list numbers that most of `rows` start with, or null. */
function findNumberPattern(rows) {
    const getNumbers = (pattern) =>
        rows
            .filter((row) => pattern.test(row) && !BLANK_ROW.test(row.replace(pattern, "")))
            .map((row) => parseListNumber(pattern.exec(row)[1]));
    const namedRowCount = rows.filter((row) => !BLANK_ROW.test(row.replace(NUMBER_COLUMN, ""))).length;
    if (2 * getNumbers(NUMBER_COLUMN).length > namedRowCount) {
        return NUMBER_COLUMN;
    }
    const numbers = getNumbers(SPACED_NUMBER);
    const isCounting = numbers.every((number, index) =>
        index === 0 ? number === 1 : number > numbers[index - 1],
    );
    return numbers.length > 1 && 2 * numbers.length > rows.length && isCounting ? SPACED_NUMBER : null;
}

function removeListNumbers(rows) {
    const numberPattern = findNumberPattern(rows);
    return rows.map((row) => row.replace(numberPattern?.test(row) ? numberPattern : LIST_MARKER, ""));
}

/** Splits a single line. In "1、Mei、2、Kai" every other cell is a list number. */
function splitLine(line) {
    const cells = (line.match(INLINE_CELL) ?? []).map((cell) => cell.trim()).filter(Boolean);
    const hasNumberCells =
        cells.length % 2 === 0 &&
        cells.every((cell, index) => index % 2 === 1 || parseListNumber(cell) === index / 2 + 1);
    return hasNumberCells && Number.isNaN(parseListNumber(cells[1] ?? ""))
        ? cells.filter((_, index) => index % 2 === 1)
        : cells;
}

function splitRows(text) {
    const lines = text.split(LINE_BREAK).filter((line) => !BLANK_ROW.test(normalizeText(line)));
    if (lines.length === 1) {
        return splitLine(lines[0]);
    }
    const rows = (readNameColumn(lines) ?? lines).map((row) => row.replace(/^[\s,，\u200B]+/, ""));
    return NUMBER_HEADING.test(rows[0] ?? "") ? rows.slice(1) : rows;
}

/** The remaining cells of a row form one name, as in "Mei<tab>Chen". */
function cleanName(row) {
    return row.replace(EMPTY_EDGE_CELLS, "").split("\t").map(cleanCell).join(" ").replace(/\s+/g, " ").trim();
}

/**
 * Returns the names in a typed or pasted list, in order and with duplicates kept.
 *
 * With more than one line, each line is a name. A single line is split at tabs, commas, "，" and "、".
 * Blank rows, list numbers and bullets are dropped. Of a spreadsheet with headings, only the name column is read.
 */
export function parsePlayerNames(text) {
    return removeListNumbers(splitRows(text)).map(cleanName).filter(Boolean);
}
