id: 190
scientific_name: Cicerbita alpina
author: (L.) Wallr.
synonyms: [Lactuca alpina, Mulgedium alpinum]
common_names:
  de: Alpen-Milchlattich
  de_ch: Alpen-Milchlattich
  en: Alpine Blue-sow-thistle
levels: [L3]
height_cm: [60, 200]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blauviolette Zungenblütenköpfe in braunrot drüsiger Traube
    en: Blue-violet strap-flowered heads in a brown-glandular raceme
  - organ: leaf
    de: Blätter mit großem, dreieckig spießförmigem Endabschnitt
    en: Leaves with a large, triangular, spear-shaped end lobe
morphology:
  de: >-
    Der hohle, milchende Stängel ist unverzweigt und oben dicht mit braunroten Drüsenhaaren besetzt.
    Die großen, unterseits blaugrünen Blätter sind leierförmig fiederteilig und enden in einem
    breiten Dreieck; die oberen umfassen den Stängel. Etwa 2 cm breite Köpfe aus blauvioletten
    Zungenblüten bilden eine lange Traube oder schmale Rispe.
  en: >-
    The hollow, milky stem is unbranched and densely covered above with brownish-red glandular
    hairs. The large leaves, blue-green beneath, are lyre-shaped and end in a broad triangle;
    the upper ones clasp the stem. Heads about 2 cm wide of blue-violet strap florets form a long
    raceme or narrow panicle.
facts:
  de: >-
    Zusammen mit dem Grauen Alpendost prägt er Hochstaudenfluren und Grünerlengebüsche auf sickerfeuchten
    Böden. Hirsche und Vieh verbeißen ihn stark, weshalb er in wildreichen Gebieten oft nur an
    unzugänglichen Stellen blüht.
  en: >-
    Together with Adenostyles alliariae it dominates tall-herb stands and green alder scrub on
    seeping soils. Deer and cattle browse it hard, so where game is plentiful it often flowers
    only in inaccessible spots.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [raceme, panicle]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways, upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [triangular, obovate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [glandular]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [tall_herbs, forest]
  altitude: [montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [neutral]
  light: [half_shade]
