id: 465
scientific_name: Melilotus albus
author: Medik.
synonyms: []
common_names:
  de: Weißer Steinklee
  de_ch: Weisser Honigklee
  en: White Melilot
levels: [L2, L3, BRONZE, SILVER]
height_cm: [30, 150]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: Schwach giftig durch Cumarin; verschimmeltes Kraut stört die Blutgerinnung.
  en: Mildly poisonous owing to coumarin; mouldy herbage disturbs blood clotting.
key_features:
  - organ: flower
    de: Kleine weiße, hängende Blüten in langen, schmalen Trauben
    en: Small white hanging flowers in long, slender racemes
  - organ: leaf
    de: Blätter dreizählig, gezähnt, Mittelblättchen gestielt
    en: Leaves trifoliate, toothed, middle leaflet stalked
morphology:
  de: >-
    Die sparrig verzweigte, fast kahle Pflanze wird oft mannshoch. Ihre drei länglichen Blättchen
    sind fast ringsum gezähnt, die Nebenblätter borstlich. Vierzig bis achtzig weiße, knapp fünf
    Millimeter lange Blüten hängen an jeder schlanken Traube; Flügel und Schiffchen sind etwa
    gleich lang. Die kahlen, netzrunzeligen Hülsen reifen schwärzlich.
  en: >-
    This widely branched, almost hairless plant often reaches head height. Its three oblong leaflets
    are toothed nearly all round, and the stipules are bristle-like. Forty to eighty white flowers,
    barely five millimetres long, hang from each slender raceme; wings and keel are about equal.
    The hairless, net-veined pods ripen blackish.
facts:
  de: >-
    Als zweijähriger Rohbodenpionier erschließt er Bahnschotter, Kiesgruben und Flussbänke mit
    seiner langen Pfahlwurzel. Imker kennen ihn als Bokharaklee. Die harten Samen bleiben im Boden
    jahrzehntelang keimfähig.
  en: >-
    A biennial pioneer of raw soil, it opens up railway ballast, gravel pits and river shingle
    with its long taproot. Beekeepers know it as Bokhara clover. The hard seeds stay viable in
    the ground for decades.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [pea]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, obovate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal, scree]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
