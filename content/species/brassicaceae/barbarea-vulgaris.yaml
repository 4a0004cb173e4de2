id: 91
scientific_name: Barbarea vulgaris
author: R. Br.
synonyms: []
common_names:
  de: Echte Winterkresse
  de_ch: Gemeine Winterkresse
  en: Winter-cress
levels: [SILVER]
height_cm: [30, 90]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter glänzend, leierförmig, die oberen ungeteilt und geöhrt
    en: Leaves glossy, lyre-shaped, the upper undivided and eared
  - organ: flower
    de: Blüten goldgelb, in dichten Trauben
    en: Flowers golden yellow, in dense racemes
morphology:
  de: >-
    Kahle Pflanze mit kantigem, oben ästigem Stängel und dunkelgrün glänzendem Laub. Die Grundblätter
    haben zwei bis fünf Fiederpaare und einen großen, rundlichen Endlappen; die obersten Blätter
    sind ungeteilt, grob gezähnt und umfassen den Stängel mit Öhrchen. Den dichten, goldgelben
    Trauben folgen vierkantige, aufrecht abstehende Schoten.
  en: >-
    A hairless plant with a ridged stem, branched above, and glossy dark green foliage. The basal
    leaves have two to five pairs of lobes and a large, rounded end lobe; the uppermost leaves
    are undivided, coarsely toothed and clasp with auricles. Dense golden racemes give way to
    four-angled, obliquely erect pods.
facts:
  de: >-
    Die Rosetten sind am Barbaratag, dem 4. Dezember, noch frisch grün, daher der Name Barbarakraut.
    Von Flussufern und Kiesbänken aus hat die Art Straßenränder und Kiesgruben erobert.
  en: >-
    The rosettes are still fresh and green on St Barbara's Day, 4 December, which explains the
    generic name. From riverbanks and gravel bars the species has spread to roadsides and gravel
    pits.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [cross]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch, candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [obovate]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [ruderal, water]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [sun]
