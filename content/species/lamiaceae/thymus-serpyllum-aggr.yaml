id: 744
scientific_name: Thymus serpyllum aggr.
author: null
synonyms: []
common_names:
  de: Feld-Thymian
  de_ch: Feld-Thymian
  en: Wild Thyme
levels: [L1, L2, L3]
height_cm: [3, 25]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Kriechende, am Grund verholzte, würzig duftende Matten
    en: Creeping, spicily scented mats, woody at the base
  - organ: leaf
    de: Blätter um 1 cm, ganzrandig, am Grund bewimpert
    en: Leaves about 1 cm, entire, fringed at the base
  - organ: flower
    de: Blüten klein, purpurrosa, in kopfigen Blütenständen
    en: Flowers small, purplish pink, in head-like clusters
morphology:
  de: >-
    Dünne, niederliegende Sprosse tragen kurze, aufsteigende Blütentriebe. Die derben, elliptischen
    bis eiförmigen Blättchen sind mit Öldrüsen punktiert. Die 3–6 mm langen Blüten mit flacher
    Oberlippe und zweilippigem Kelch stehen in kugeligen bis walzigen Köpfen. Je nach Kleinart
    ist der Stängel ringsum, auf zwei Seiten oder nur an den Kanten behaart.
  en: >-
    Thin prostrate stems bear short, ascending flowering shoots. The firm, elliptic to ovate little
    leaves are dotted with oil glands. Flowers 3–6 mm long, with a flat upper lip and two-lipped
    calyx, form rounded to oblong heads. Depending on the microspecies, the stem is hairy all
    round, on two sides or only on the angles.
facts:
  de: >-
    Die Sammelart umfasst unter anderem Thymus pulegioides, T. praecox und den eigentlichen Sand-Thymian.
    In Magerweiden sitzt sie gern auf Ameisenhügeln; die Jungraupen des Thymian-Ameisenbläulings
    fressen an ihren Blüten.
  en: >-
    The aggregate includes Thymus pulegioides, T. praecox and the true Breckland Thyme. In unimproved
    pastures it favours anthills, and young caterpillars of the Large Blue butterfly feed on its
    flowers.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [above_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [head, whorls]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [flat]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square, round]
  stem_hairs: [in_lines, spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland, alpine_grassland, rock]
  altitude: [colline, montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous, acidic]
  light: [sun]
