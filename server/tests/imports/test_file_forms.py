"""A file as people save it gives the same result as a clean one."""

import pytest

LABEL = "Søren\u2019s card, spare"
CLEAN_TEXT = f'uid,label\n5A3C9E21,"{LABEL}"\n'

FILES = {
    "UTF-8": CLEAN_TEXT.encode(),
    "UTF-8 with BOM": CLEAN_TEXT.encode("utf-8-sig"),
    "UTF-16": CLEAN_TEXT.encode("utf-16"),
    "UTF-16 big-endian": f"\ufeff{CLEAN_TEXT}".encode("utf-16-be"),
    "Windows-1252": CLEAN_TEXT.encode("cp1252"),
    "semicolons": f"uid;label\n5A3C9E21;{LABEL}\n".encode(),
    "tabs": f"uid\tlabel\n5A3C9E21\t{LABEL}\n".encode(),
    "delimiter hint": f"sep=;\nuid;label\n5A3C9E21;{LABEL}\n".encode(),
    "CRLF": CLEAN_TEXT.replace("\n", "\r\n").encode(),
    "CR": CLEAN_TEXT.replace("\n", "\r").encode(),
    "no final line ending": CLEAN_TEXT.rstrip().encode(),
    "header case and order": f"Student Ref;LABEL;Uid\n;{LABEL};5A3C9E21\n".encode(),
    "extra columns": f"#;uid;price;label;;\n1;5A3C9E21;0,40;{LABEL};;\n".encode(),
    "title rows": f"Order 7; spring, 2027\nUID\n\n{CLEAN_TEXT}".encode(),
    "empty rows": CLEAN_TEXT.replace("\n", "\n\n , \n").encode(),
    "repeated header": f"{CLEAN_TEXT}uid,label\n".encode(),
    "spaces": f' uid , label \n\u00a05A3C9E21\u200b , "{LABEL}" \n'.encode(),
    "text formula": CLEAN_TEXT.replace("5A3C9E21", '="5A3C9E21"').encode(),
    "line break in a cell": CLEAN_TEXT.replace(", ", ",\r\n").encode(),
}


@pytest.mark.parametrize("form", FILES)
async def test_file_gives_the_clean_result(import_cards, form):
    [row] = (await import_cards(FILES[form])).json()["rows"]

    assert (row["status"], row["uid"], row["label"]) == ("valid", "5A3C9E21", LABEL)


async def test_row_numbers_match_the_spreadsheet(import_cards):
    content = b'Order;\r\n;\r\nUID;Label\r\n5A3C9E21;"two\nlines"\n\rD70B41C2;\r\n'

    rows = (await import_cards(content)).json()["rows"]

    assert [row["rowNumber"] for row in rows] == [4, 6]


async def test_delimiter_hint_is_not_numbered(import_cards):
    [row] = (await import_cards(b"sep=;\r\nuid;label\r\n5A3C9E21;")).json()["rows"]

    assert row["rowNumber"] == 2


async def test_decomposed_accents_are_composed(import_cards):
    [row] = (await import_cards("uid,label\n5A3C9E21,Jose\u0301")).json()["rows"]

    assert row["label"] == "Jos\u00e9"


@pytest.mark.parametrize("label", ["€5", "Nº1", "李明", "Nguyễn Thị Hồng"])
async def test_short_utf8_file_is_not_read_as_windows_1252(import_cards, label):
    [row] = (await import_cards(f"uid,label\n5A3C9E21,{label}")).json()["rows"]

    assert row["label"] == label
