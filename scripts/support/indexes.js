const DOCUMENT_ID_FIELD = "__name__";

/** Converts an index of the emulator's usage report to the form of firestore.indexes.json. */
export function parseReportedIndex({ name, queryScope, fields }) {
    const [lastField, documentIdField] = fields.slice(-2);
    // Firestore appends the document ID to every index, in the direction of the last field.
    const isDocumentIdImplied =
        documentIdField?.fieldPath === DOCUMENT_ID_FIELD &&
        documentIdField.order === (lastField.order ?? "ASCENDING");
    return {
        collectionGroup: /collectionGroups\/([^/]+)/.exec(name)[1],
        queryScope,
        fields: isDocumentIdImplied ? fields.slice(0, -1) : fields,
    };
}

/** Returns one line that identifies an index, such as "posts (COLLECTION): city ASCENDING, createdAt DESCENDING". */
function formatIndex({ collectionGroup, queryScope, fields }) {
    const fieldList = fields.map(
        ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
    );
    return `${collectionGroup} (${queryScope}): ${fieldList.join(", ")}`;
}

function listDeclaredIndexes({ indexes, fieldOverrides }) {
    const singleFieldIndexes = fieldOverrides.flatMap(
        ({ collectionGroup, fieldPath, indexes: fieldIndexes }) =>
            fieldIndexes.map(({ queryScope, ...mode }) => ({
                collectionGroup,
                queryScope,
                fields: [{ fieldPath, ...mode }],
            })),
    );
    return [...indexes, ...singleFieldIndexes];
}

/** Returns the formatted indexes in `requiredIndexes` that the content of firestore.indexes.json lacks. */
export function findMissingIndexes(requiredIndexes, indexConfig) {
    const declaredIndexes = new Set(listDeclaredIndexes(indexConfig).map(formatIndex));
    return [...new Set(requiredIndexes.map(formatIndex))]
        .filter((index) => !declaredIndexes.has(index))
        .sort();
}
