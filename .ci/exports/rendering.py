"""Rasterizes exported pages and finds the pure green floor of the sample room."""

import re
import subprocess
from dataclasses import dataclass
from pathlib import Path

PIXELS_PER_MM = 20
DOTS_PER_INCH = "508"
FLOOR_PIXEL = b"\x00\xff\x00"
# Two pixels, so that a search cannot match the channels of other adjacent colors.
FLOOR_RUN = FLOOR_PIXEL * 2


@dataclass
class Floor:
    width_mm: float
    height_mm: float
    missing_corner: str


def run_program(*arguments: str | Path, stdin: bytes | None = None) -> bytes:
    """Returns stdout. Raises when the program fails or writes to stderr."""
    result = subprocess.run(arguments, input=stdin, capture_output=True, check=False)
    if result.returncode != 0 or result.stderr:
        output = (result.stderr or result.stdout[-500:]).decode(errors="replace")
        raise AssertionError(f"{arguments} exited with {result.returncode}: {output}")
    return result.stdout


def render_ppm(path: Path) -> bytes:
    """Renders the first page without anti-aliasing: EPS with Ghostscript, the rest with Poppler."""
    if path.suffix == ".eps":
        options = ["-q", "-dSAFER", "-dEPSCrop", "-sDEVICE=ppmraw", f"-r{DOTS_PER_INCH}"]
        return run_program("gs", *options, "-o", "-", path)
    is_svg = path.suffix == ".svg"
    pdf_bytes = run_program("rsvg-convert", "--format=pdf", path) if is_svg else path.read_bytes()
    options = ["-singlefile", "-aaVector", "no", "-r", DOTS_PER_INCH]
    return run_program("pdftoppm", *options, "-", stdin=pdf_bytes)


def find_floor_spans(ppm: bytes) -> list[tuple[int, int, int]]:
    """Returns (row_index, start_column, end_column) for each pixel row that holds floor."""
    header = re.match(rb"P6\s+(?:#.*\n)*(\d+)\s+(\d+)\s+255\s", ppm)
    row_byte_count = int(header[1]) * 3
    spans = []
    for row_index in range(int(header[2])):
        offset = header.end() + row_index * row_byte_count
        row = ppm[offset : offset + row_byte_count]
        start = row.find(FLOOR_RUN)
        if start >= 0:
            spans.append((row_index, start // 3, (row.rfind(FLOOR_RUN) + len(FLOOR_RUN)) // 3))
    return spans


def measure_floor(path: Path) -> Floor:
    spans = find_floor_spans(render_ppm(path))
    row_indexes, start_columns, end_columns = zip(*spans)
    left, right = min(start_columns), max(end_columns)
    _, top_start, top_end = spans[len(spans) // 10]
    _, bottom_start, bottom_end = spans[-len(spans) // 10]
    corner_insets = {
        "top left": top_start - left,
        "top right": right - top_end,
        "bottom left": bottom_start - left,
        "bottom right": right - bottom_end,
    }
    return Floor(
        width_mm=(right - left) / PIXELS_PER_MM,
        height_mm=(row_indexes[-1] - row_indexes[0] + 1) / PIXELS_PER_MM,
        missing_corner=max(corner_insets, key=corner_insets.get),
    )
