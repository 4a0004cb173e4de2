id: 787
scientific_name: Veronica bellidioides
author: L.
synonyms: []
common_names:
  de: Gänseblümchen-Ehrenpreis
  de_ch: Masslieb-Ehrenpreis
  en: Daisy-leaved Speedwell
levels: [L3]
height_cm: [5, 20]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter spatelig, behaart, am Grund rosettig gehäuft
    en: Leaves spoon-shaped, hairy, crowded into a basal rosette
  - organ: flower
    de: Blüten trüb blauviolett, in kurzer, drüsiger Doldentraube
    en: Flowers dull violet-blue, in a short, glandular, head-like raceme
morphology:
  de: >-
    Kurze Kriechtriebe enden in Rosetten aus derben, stumpfen, höchstens schwach gekerbten Blättern.
    Der aufrechte, unverzweigte Stängel trägt nur ein bis drei Paare deutlich kleinerer Blätter.
    An seiner Spitze drängen sich fünf bis zehn knapp 1 cm breite Blüten. Die drüsig behaarte
    Kapsel ist eiförmig und kaum ausgerandet.
  en: >-
    Short creeping shoots end in rosettes of firm, blunt leaves that are at most faintly crenate.
    The erect, unbranched stem has only one to three pairs of much smaller leaves. Five to ten
    flowers, just under 1 cm wide, crowd at its tip. The glandular-hairy capsule is ovoid and
    barely notched.
facts:
  de: >-
    Der Säurezeiger gehört zum festen Bestand der Krummseggenrasen und hoch gelegenen Borstgrasweiden.
    Bellidioides heißt dem Gänseblümchen ähnlich und bezieht sich allein auf die Blattrosette,
    die in der Gattung ungewöhnlich ist.
  en: >-
    This acid indicator is a regular member of curved-sedge turf and high mat-grass pastures.
    Bellidioides means daisy-like and refers only to the leaf rosette, which is unusual in the
    genus.
traits:
  plant_group: [herb]
  growth_form: [upright, rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [star]
  flower_shade: [dark]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme, head]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways, upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire, crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg, flat]
  fruit_appendage: [none]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun]
