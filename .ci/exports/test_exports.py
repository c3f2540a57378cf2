"""Checks the files that writeSamples.ts wrote to SAMPLE_DIRECTORY."""

import json
import os
import unittest
import zipfile
from pathlib import Path
from xml.etree import ElementTree

import ezdxf
import ezdxf.math

from rendering import measure_floor, run_program

SAMPLE_DIRECTORY = Path(os.environ["SAMPLE_DIRECTORY"])
NOTE_TEXTS = json.loads(Path(__file__).with_name("note-texts.json").read_bytes())
SCALE_DENOMINATORS = [20, 50, 100, 200, 24, 48, 96]
SAMPLE_NAMES = [f"scale-{value}" for value in SCALE_DENOMINATORS] + ["notes", "12-room storey"]
TOLERANCE_MM = 0.1


def read_dxf(name):
    return ezdxf.readfile(SAMPLE_DIRECTORY / f"{name}.dxf")


def read_zip_entries(file_name):
    with zipfile.ZipFile(SAMPLE_DIRECTORY / file_name) as archive:
        return [archive.read(name) for name in archive.namelist()]


class PrintedPageTest(unittest.TestCase):
    @classmethod
    def setUpClass(cls):
        cls.floors = {
            (denominator, extension): measure_floor(
                SAMPLE_DIRECTORY / f"scale-{denominator}.{extension}"
            )
            for denominator in SCALE_DENOMINATORS
            for extension in ["pdf", "eps", "svg"]
        }

    def test_walls_measure_true_to_scale(self):
        for (denominator, extension), floor in self.floors.items():
            with self.subTest(denominator=denominator, extension=extension):
                self.assertAlmostEqual(floor.width_mm, 4000 / denominator, delta=TOLERANCE_MM)
                self.assertAlmostEqual(floor.height_mm, 3000 / denominator, delta=TOLERANCE_MM)

    def test_room_keeps_its_orientation(self):
        for (denominator, extension), floor in self.floors.items():
            with self.subTest(denominator=denominator, extension=extension):
                self.assertEqual(floor.missing_corner, "bottom right")


class PdfTest(unittest.TestCase):
    def test_passes_qpdf_check(self):
        for name in SAMPLE_NAMES:
            with self.subTest(name=name):
                report = run_program("qpdf", "--check", SAMPLE_DIRECTORY / f"{name}.pdf")
                self.assertIn(b"No syntax or stream encoding errors", report)

    def test_every_script_extracts_intact(self):
        extracted_text = run_program("pdftotext", SAMPLE_DIRECTORY / "notes.pdf", "-").decode()
        self.assertEqual([text for text in NOTE_TEXTS if text not in extracted_text], [])


class EpsTest(unittest.TestCase):
    def test_ghostscript_renders_every_script_and_tile(self):
        notes_page = (SAMPLE_DIRECTORY / "notes.eps").read_bytes()
        for page in [notes_page, *read_zip_entries("12-room storey EPS.zip")]:
            options = ["-q", "-dSAFER", "-dEPSCrop", "-sDEVICE=pngmono", "-o", "-", "-"]
            self.assertEqual(run_program("gs", *options, stdin=page)[:4], b"\x89PNG")


class SvgTest(unittest.TestCase):
    def test_notes_stay_text(self):
        texts = list(ElementTree.parse(SAMPLE_DIRECTORY / "notes.svg").getroot().itertext())
        self.assertEqual([text for text in NOTE_TEXTS if text not in texts], [])


class DxfTest(unittest.TestCase):
    def test_audit_finds_nothing_to_fix(self):
        for name in SAMPLE_NAMES:
            with self.subTest(name=name):
                auditor = read_dxf(name).audit()
                self.assertEqual([entry.message for entry in auditor.errors + auditor.fixes], [])

    def test_room_is_a_closed_polyline_at_full_size_with_y_up(self):
        expected_corners = [
            (0, 0), (4000, 0), (4000, -1800), (2500, -1800), (2500, -3000), (0, -3000),
        ]
        for denominator in SCALE_DENOMINATORS:
            with self.subTest(denominator=denominator):
                document = read_dxf(f"scale-{denominator}")
                mm_per_unit = ezdxf.units.conversion_factor(document.units, ezdxf.units.MM)
                [room] = document.modelspace().query("LWPOLYLINE[layer=='ROOMS']")
                corners = [
                    (round(x * mm_per_unit, 1), round(y * mm_per_unit, 1))
                    for x, y in room.vertices()
                ]
                self.assertEqual((room.closed, corners), (True, expected_corners))

    def test_each_side_has_a_dimension_entity_that_measures_it(self):
        dimensions = read_dxf("scale-50").modelspace().query("DIMENSION")
        lengths = [entity.dxf.defpoint2.distance(entity.dxf.defpoint3) for entity in dimensions]
        self.assertEqual(lengths, [4000, 1800, 1500, 1200, 2500, 3000])

    def test_dimension_block_holds_the_label(self):
        block = read_dxf("scale-48").modelspace().query("DIMENSION").first.get_geometry_block()
        self.assertEqual(block.query("TEXT").first.plain_text(), "13' 1 1/2\"")

    def test_hatches_cover_the_walls_without_their_openings(self):
        hatches = read_dxf("scale-50").modelspace().query("HATCH[layer=='WALLS']")
        area_mm2 = sum(ezdxf.math.area(hatch.paths[0].vertices) for hatch in hatches)
        # 200 mm walls along 14,800 mm of centre line, less a 900 mm door and a 1200 mm window.
        self.assertAlmostEqual(area_mm2, 2_540_000, delta=5000)

    def test_door_swings_into_the_room(self):
        [arc] = read_dxf("scale-50").modelspace().query("ARC[layer=='DOORS']")
        end_points = [(round(point.x), round(point.y)) for point in [arc.start_point, arc.end_point]]
        self.assertEqual(end_points, [(1000, -900), (1900, 0)])

    def test_entities_use_the_fixed_layers(self):
        layers = {entity.dxf.layer for entity in read_dxf("notes").modelspace()}
        self.assertEqual(layers, {"WALLS", "ROOMS", "DOORS", "WINDOWS", "DIMENSIONS", "NOTES"})

    def test_notes_stay_text(self):
        texts = [entity.plain_text() for entity in read_dxf("notes").modelspace().query("TEXT")]
        self.assertEqual([text for text in NOTE_TEXTS if text not in texts], [])
