id: 195
scientific_name: Cirsium palustre
author: (L.) Scop.
synonyms: []
common_names:
  de: Sumpf-Kratzdistel
  de_ch: Sumpf-Kratzdistel
  en: Marsh Thistle
levels: [BRONZE, SILVER]
height_cm: [50, 200]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel hoch, schlank, durchgehend stachelig geflügelt, oft rotviolett
    en: Stem tall, slender, spiny-winged throughout, often purplish
  - organ: flower
    de: Kleine dunkelpurpurne Köpfe in dichten Knäueln
    en: Small dark purple heads in tight clusters
  - organ: fruit
    de: Pappushaare gefiedert
    en: Pappus hairs feathery
morphology:
  de: >-
    Der kerzengerade, erst oben kurzästige Stängel ist rundum mit stacheligen Flügelleisten besetzt.
    Die schmalen, buchtig fiederspaltigen Blätter sind dunkelgrün, oft violett überlaufen, zerstreut
    behaart und werden nach oben rasch kleiner. Die nur 1–1,5 cm breiten Köpfe sitzen geknäuelt;
    ihre anliegenden, purpurn gespitzten Hüllblätter stechen kaum.
  en: >-
    The bolt-upright stem, with short branches only at the top, is beset all round with spiny
    wings. The narrow, wavy-lobed leaves are dark green, often tinged violet, sparsely hairy and
    quickly smaller upwards. Heads just 1–1.5 cm wide sit in clusters; their appressed, purple-tipped
    bracts barely prick.
facts:
  de: >-
    Sie zeigt nasse, eher magere Böden an und ragt weit sichtbar aus Streuwiesen und Waldschlägen.
    Die flache, stachelige Rosette braucht zwei oder mehr Jahre bis zur einzigen Blüte. Weiß blühende
    Pflanzen kommen vor.
  en: >-
    It indicates wet, rather poor soil and towers over litter meadows and woodland clearings.
    The flat, spiny rosette needs two years or more before its one flowering. White-flowered plants
    turn up now and then.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [spiny_leaves]
  flower_color: [purple]
  flower_shape: [composite_head]
  flower_shade: [dark]
  flower_size: [10_to_20_mm]
  inflorescence: [head]
  inflorescence_outline: [bunch, ball]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [spiny, dark]
  involucre_hairs: [woolly]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [thistle_like]
  leaf_margin: [spiny]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [decurrent]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green, white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [winged]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [feathery]
  habitat: [wetland, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [acidic, neutral]
  light: [sun]
