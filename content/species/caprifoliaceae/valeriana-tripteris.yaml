id: 778
scientific_name: Valeriana tripteris
author: L.
synonyms: []
common_names:
  de: Dreiblättriger Baldrian
  de_ch: Dreiblatt-Baldrian
  en: Three-leaved Valerian
levels: [L3]
height_cm: [10, 50]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The entry is carried over from tests on isolated constituents of the genus; no poisoning is
  known.
key_features:
  - organ: leaf
    de: Stängelblätter dreiteilig, mit großem Mittelabschnitt
    en: Stem leaves three-parted, with a large middle segment
  - organ: leaf
    de: Grundblätter herzförmig, grob gezähnt, matt
    en: Basal leaves heart-shaped, coarsely toothed, matt
morphology:
  de: >-
    Die nicht blühenden Triebe tragen lang gestielte, herzförmige, grob gezähnte Blätter von mattem,
    oft bläulichem Grün. Am Stängel stehen zwei bis drei Blattpaare, die bis zum Grund in einen
    großen End- und zwei schmale Seitenabschnitte geteilt sind. Die weißen bis blassrosa Trichterblüten
    bilden eine eher lockere Schirmrispe.
  en: >-
    The non-flowering shoots bear long-stalked, heart-shaped, coarsely toothed leaves of a matt,
    often bluish green. The stem has two or three leaf pairs, divided to the base into one large
    terminal and two narrow side segments. The white to pale pink, funnel-shaped flowers form
    a rather loose corymb.
facts:
  de: >-
    Er wurzelt in schattigen, feuchten Felsspalten und steinigen Bergwäldern, auf Kalk wie auf
    Silikat. Tripteris heißt dreiflügelig und beschreibt das Stängelblatt. Die Vorposten im Schwarzwald
    gelten als Eiszeitrelikte.
  en: >-
    It roots in shady, damp rock crevices and stony mountain woods, on limestone and siliceous
    rock alike. Tripteris means three-winged and describes the stem leaf. Outposts in the Black
    Forest are regarded as glacial relics.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [corymb, cyme]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual, dioecious]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, heart]
  leaf_division: [trifoliate, simple]
  foliage_type: [oval, clover_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart, tapering]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  habitat: [rock, forest]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade]
